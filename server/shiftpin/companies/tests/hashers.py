from django.contrib.auth.hashers import Argon2PasswordHasher


class FastArgon2PasswordHasher(Argon2PasswordHasher):
    """A hash records its cost, so a real server process can verify these cheap ones."""

    memory_cost = 8
    time_cost = 1
    parallelism = 1
