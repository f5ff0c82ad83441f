from datetime import timedelta


def test_deactivated_user_gets_401(employee_client, employee):
    employee.active = False
    employee.save()

    assert employee_client.get("/me").status_code == 401


def test_unknown_token_gets_401(anonymous_client):
    assert anonymous_client.get("/me", headers={"Authorization": "Bearer 0"}).status_code == 401


def test_request_updates_an_old_last_synced_at(employee_client, employee, time_machine):
    request_time = employee.last_synced_at + timedelta(minutes=10)
    time_machine.move_to(request_time, tick=False)

    employee_client.get("/me")

    employee.refresh_from_db()
    assert abs(employee.last_synced_at - request_time) < timedelta(milliseconds=1)


def test_authentication_takes_one_query(employee_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        employee_client.get("/company")
