from shiftpin.notifications.models import Device


def register_device(client, reminder_keys):
    registration = {"token": "phone", "notifications_enabled": True, "reminder_keys": reminder_keys}
    return client.post("/devices", registration)


def test_registration_replaces_the_reminder_keys(employee_client):
    register_device(employee_client, ["shift:1"])

    register_device(employee_client, ["shift:2"])

    assert Device.objects.get().reminder_keys == ["shift:2"]


def test_phone_moves_to_its_next_user(employee_client, other_employee_client, other_employee):
    register_device(employee_client, [])

    register_device(other_employee_client, [])

    assert Device.objects.get().user == other_employee
