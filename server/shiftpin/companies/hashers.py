from django.contrib.auth.hashers import Argon2PasswordHasher


class LowMemoryArgon2PasswordHasher(Argon2PasswordHasher):
    """Argon2id at 19 MiB; with Django's 100 MiB, a crew that signs in together exhausts memory."""

    memory_cost = 19 * 1024
    time_cost = 2
    parallelism = 1
