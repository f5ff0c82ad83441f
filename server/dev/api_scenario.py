"""Calls every write route once with valid input, as a new site and its first employee would.

The route benchmark times these calls, and the released-database fixture stores their result.
"""

import re
from collections.abc import Callable
from datetime import time, timedelta
from typing import Any
from uuid import uuid4

from django.utils import timezone

from dev.sample_files import PDF_BYTES, build_photo_bytes
from shiftpin.companies.models import User
from shiftpin.core.time import combine_local, get_local_today
from shiftpin.notifications.models import OutgoingMessage

# send(user, "POST /path", file=(name, content), **fields) returns the response's JSON. It raises
# on an error status, unless the call passes expect_conflict=True and the status is 409.
SendRequest = Callable[..., Any]

PASSWORD = "scenario-password"
INSIDE = {"lat": 60, "lng": 10, "accuracy_m": 10}
OUTSIDE = {"lat": 60.01, "lng": 10, "accuracy_m": 10}


def read_queued_code(address: str) -> str:
    message = OutgoingMessage.objects.filter(address=address).latest("created_at")
    return str(re.findall(r"\b\d{6}\b", message.body)[0])


class ApiScenario:
    def __init__(self, send: SendRequest, *, admin: User) -> None:
        self.send = send
        self.admin = admin
        self.today = get_local_today(admin.company.zone_info)
        self.start = combine_local(self.today - timedelta(days=1), time(9), admin.company.zone_info)

    def run_steps(self) -> None:
        self.add_employee()
        self.add_site()
        self.plan_shifts()
        self.work_shift()
        self.review_time()
        self.request_leave()
        self.complete_task()
        self.file_reports()
        self.publish_posts()
        self.manage_account()

    def create_record(self, user: User, path: str, **fields: object) -> str:
        """Create a record, read it back and return its id."""
        record_id: str = self.send(user, f"POST {path}", **fields)["id"]
        self.send(user, f"GET {path}/{record_id}")
        return record_id

    def upload_file(self, user: User, content: bytes | None = None) -> str:
        file = ("upload", content or build_photo_bytes())
        return self.create_record(user, "/media", id=uuid4(), file=file)

    def add_employee(self) -> None:
        admin, email = self.admin, f"{uuid4().hex}@example.com"
        user_id = self.create_record(
            admin, "/employees", name="Ada", email=email, password=PASSWORD
        )
        self.employee = User.objects.get(id=user_id)
        self.send(
            admin,
            f"PATCH /employees/{user_id}",
            is_subcontractor=True,
            subcontractor_company="Volt",
        )
        self.send(admin, f"GET /employees/{user_id}/deactivation-preview")
        rows = f"name,email\nBo,{uuid4().hex}@example.com".encode()
        self.send(admin, "POST /employees/import", file=("staff.csv", rows))
        licence = {"user_id": user_id, "title": "First aid", "expires_on": self.today}
        self.send(
            admin,
            f"PATCH /licences/{self.create_record(admin, '/licences', **licence)}",
            number="1",
        )
        self.send(admin, f"DELETE /licences/{self.create_record(admin, '/licences', **licence)}")

    def add_site(self) -> None:
        admin = self.admin
        field = {"key": "gate", "label": "Gate", "type": "text", "required": False}
        form_id = self.create_record(admin, "/forms", name="Arrival", fields=[field])
        self.site_id = self.create_record(
            admin, "/sites", name="Depot", lat=60, lng=10, radius_m=100
        )
        job_id = self.create_record(admin, "/jobs", site_id=self.site_id, name="Fit-out")
        task_id = self.create_record(admin, "/job-tasks", job_id=job_id, name="Wiring")
        self.send(admin, f"PATCH /forms/{form_id}", site_ids=[self.site_id])
        self.send(admin, f"PATCH /sites/{self.site_id}", manager_ids=[admin.id])
        self.send(admin, f"PATCH /jobs/{job_id}", name="First fix")
        self.send(admin, f"PATCH /job-tasks/{task_id}", name="Cabling")
        for method in ("PATCH", "DELETE"):
            document = {"title": "Plan", "file_id": self.upload_file(admin, PDF_BYTES)}
            document_id = self.create_record(
                admin, "/site-documents", site_id=self.site_id, **document
            )
            self.send(admin, f"{method} /site-documents/{document_id}", title="Fire plan")

    def plan_shifts(self) -> None:
        admin, user_id, site_id = self.admin, self.employee.id, self.site_id
        times = {"start": self.start, "end": self.start + timedelta(hours=8)}
        self.shift_id = self.create_record(
            admin, "/shifts", user_id=user_id, site_id=site_id, **times
        )
        self.send(admin, f"PATCH /shifts/{self.shift_id}", status="published")
        source_date, target_date = self.today + timedelta(weeks=2), self.today + timedelta(weeks=3)
        days = {"dates": [source_date], "start_time": "09:00", "end_time": "17:00"}
        self.send(admin, "POST /shifts/bulk-create", user_ids=[user_id], site_id=site_id, **days)
        weeks = {"source_start_date": source_date, "target_start_date": target_date}
        copies = self.send(admin, "POST /shifts/copy-week", site_id=site_id, **weeks)
        self.send(admin, "POST /shifts/publish-week", site_id=site_id, start_date=target_date)
        self.send(admin, f"DELETE /shifts/{copies['created_shifts'][0]['id']}")

    def send_clock_event(self, *, hours_after_start: int, **fields: object) -> Any:
        return self.send(
            self.employee,
            "POST /clock-events",
            at=self.start + timedelta(hours=hours_after_start),
            device_time=timezone.now(),
            photo_id=self.upload_file(self.employee),
            **INSIDE | fields,
        )

    def work_shift(self) -> None:
        in_event_id, refused_id = uuid4(), uuid4()
        clock_in = {"type": "in", "shift_id": self.shift_id}
        self.send_clock_event(hours_after_start=0, id=in_event_id, **clock_in, **OUTSIDE)
        self.entry_id = self.send(self.admin, f"GET /clock-events/{in_event_id}")["time_entry_id"]
        self.send_clock_event(hours_after_start=1, id=refused_id, expect_conflict=True, **clock_in)
        self.send(self.admin, f"POST /refused-clock-events/{refused_id}/dismiss")
        sample = {"id": uuid4(), "in_event_id": in_event_id, "at": self.start, **INSIDE}
        self.send(self.employee, "POST /location-samples", samples=[sample])
        activity = {"id": uuid4(), "kind": "break", "at": self.start + timedelta(hours=7.5)}
        self.send(self.employee, "POST /activity-events", in_event_id=in_event_id, **activity)
        self.send_clock_event(hours_after_start=8, id=uuid4(), type="out", in_event_id=in_event_id)

    def review_time(self) -> None:
        admin, entry_path = self.admin, f"/time-entries/{self.entry_id}"
        alerts = self.send(admin, f"GET /alerts?user_id={self.employee.id}")["results"]
        self.send(admin, f"POST /alerts/{alerts[0]['id']}/read")
        self.send(admin, "POST /alerts/read-all")
        self.send(admin, f"POST {entry_path}/reject", review_comment="Check the break")
        self.send(admin, f"PATCH {entry_path}", break_minutes=45, edit_reason="Longer break")
        self.send(admin, f"POST {entry_path}/approve")
        entry = self.send(admin, f"POST {entry_path}/reopen", edit_reason="Second review")
        version = {"id": entry["id"], "expected_updated_at": entry["updated_at"]}
        self.send(admin, "POST /time-entries/bulk-approve", entries=[version])
        self.send(admin, f"GET {entry_path}/revisions")
        self.create_record(
            admin,
            "/time-entries",
            user_id=self.employee.id,
            site_id=self.site_id,
            start=self.start - timedelta(hours=2),
            end=self.start,
            edit_reason="Early delivery",
        )

    def request_leave(self) -> None:
        leave_date = self.today + timedelta(weeks=5)
        leave = {"type": "annual", "start_date": leave_date, "end_date": leave_date}
        user_by_action = {"withdraw": self.employee, "decline": self.admin, "approve": self.admin}
        for action, user in user_by_action.items():
            leave_id = self.create_record(self.employee, "/leave-requests", **leave)
            self.send(user, f"POST /leave-requests/{leave_id}/{action}")
        self.send(self.admin, f"POST /leave-requests/{leave_id}/cancel")

    def complete_task(self) -> None:
        admin, employee = self.admin, self.employee
        task = {"title": "Open up", "checklist": [{"text": "Gate"}, {"text": "Lights"}]}
        for method in ("PATCH", "DELETE"):
            template_id = self.create_record(admin, "/task-templates", **task)
            self.send(admin, f"{method} /task-templates/{template_id}", title="Opening checks")
        assignment_id = self.create_record(
            admin, "/task-assignments", due_on=self.today, assignee_ids=[employee.id], **task
        )
        self.send(admin, f"PATCH /task-assignments/{assignment_id}", reminder_time="07:30")
        self.send(admin, f"POST /task-assignments/{assignment_id}/remind", due_on=self.today)
        item_id = self.send(employee, "GET /task-items")["results"][0]["id"]
        self.send(admin, f"POST /task-items/{item_id}/remind")
        checklist = self.send(employee, f"GET /task-items/{item_id}")["checklist"]
        tick = {"id": uuid4(), "checklist_item_id": checklist[0]["id"], "at": timezone.now()}
        self.send(employee, "POST /checklist-events", done=True, **tick)
        self.send(admin, f"POST /task-assignments/{assignment_id}/stop")

    def file_reports(self) -> None:
        admin, employee = self.admin, self.employee
        photo_id = self.upload_file(employee)
        evidence = {"id": uuid4(), "site_id": self.site_id, "photo_ids": [photo_id]}
        incident = {"at": self.start, "severity": "high", "description": "Loose cable"}
        incident_id = self.create_record(employee, "/incidents", **evidence, **incident)
        self.send(admin, f"PATCH /incidents/{incident_id}", status="closed")
        report = {"date": self.today, "notes": "Done", "headcount": 2, "signature_id": photo_id}
        self.create_record(employee, "/daily-reports", **evidence, **report)
        combined_id = self.create_record(
            admin, "/combined-reports", id=uuid4(), site_id=self.site_id, date=self.today
        )
        pdf_id = self.upload_file(admin, PDF_BYTES)
        self.send(admin, f"PATCH /combined-reports/{combined_id}", pdf_id=pdf_id)

    def publish_posts(self) -> None:
        admin = self.admin
        post = {"kind": "toolbox", "title": "Ladders", "body": "Tie off.", "site_id": self.site_id}
        self.send(admin, f"DELETE /posts/{self.create_record(admin, '/posts', **post)}")
        post_id = self.create_record(admin, "/posts", **post)
        self.send(admin, f"PATCH /posts/{post_id}", attachment_ids=[self.upload_file(admin)])
        self.send(admin, f"POST /posts/{post_id}/remind")
        acknowledgement = {"id": uuid4(), "post_id": post_id, "at": timezone.now()}
        self.send(self.employee, "POST /acknowledgements", **acknowledgement)
        self.send(admin, f"GET /posts/{post_id}/sign-offs")

    def manage_account(self) -> None:
        user, email, mobile = self.employee, f"{uuid4().hex}@example.com", "+442079460100"
        self.send(self.admin, "PATCH /company", late_grace_min=5)
        self.send(user, "PATCH /me", photo_id=self.upload_file(user))
        self.send(user, "POST /devices", token=email, notifications_enabled=True, reminder_keys=[])
        self.send(user, "POST /devices/unregister", token=email)
        self.send(user, "POST /me/mobile-change", mobile=mobile)
        self.send(user, "POST /me/mobile-change/confirm", code=read_queued_code(mobile))
        self.send(user, "POST /me/email-change", email=email, current_password=PASSWORD)
        self.send(user, "POST /me/email-change/confirm", code=read_queued_code(email))
        self.send(user, "POST /auth/password-reset", email=email)
        credentials = {"email": email, "password": PASSWORD}
        code = read_queued_code(email)
        self.send(user, "POST /auth/password-reset/confirm", code=code, **credentials)
        self.send(user, "POST /auth/login", **credentials)
        passwords = {"current_password": PASSWORD, "new_password": f"new-{PASSWORD}"}
        self.send(user, "POST /auth/password-change", **passwords)
        self.send(user, "POST /auth/logout")
