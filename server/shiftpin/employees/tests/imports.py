from django.core.files.uploadedfile import SimpleUploadedFile


def import_file(client, content, *, dry_run=False):
    data = content.encode() if isinstance(content, str) else content
    body = {"file": SimpleUploadedFile("employees.csv", data), "dry_run": dry_run}
    return client.post("/employees/import", body, format="multipart")


def preview_file(client, content):
    return import_file(client, content, dry_run=True).json()
