openapi: 3.0.3
info:
  title: Shiftpin API
  version: 1.0.0
paths:
  /acknowledgements:
    get:
      operationId: listAcknowledgements
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: post_id
        schema:
          type: string
          format: uuid
      - in: query
        name: user_id
        schema:
          type: string
          format: uuid
      tags:
      - acknowledgements
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAcknowledgementList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createAcknowledgement
      description: A person's second acknowledgement of a post gets 200 with the first.
      tags:
      - acknowledgements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcknowledgementRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Acknowledgement'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Acknowledgement'
          description: The id is already stored.
        4XX:
          $ref: '#/components/responses/Error'
  /activity-events:
    post:
      operationId: createActivityEvent
      tags:
      - activity-events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivityEventRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActivityEvent'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActivityEvent'
          description: The id is already stored.
        4XX:
          $ref: '#/components/responses/Error'
  /alerts:
    get:
      operationId: listAlerts
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - in: query
        name: kind
        schema:
          type: string
          enum:
          - left_site
          - missed_clock
          - outside_fence
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: read
        schema:
          type: boolean
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      - in: query
        name: user_id
        schema:
          type: string
          format: uuid
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlertList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /alerts/{id}/read:
    post:
      operationId: markAlertRead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /alerts/read-all:
    post:
      operationId: markAllAlertsRead
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /alerts/unread-count:
    get:
      operationId: getUnreadAlertCount
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadAlertCount'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/login:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/logout:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /auth/password-change:
    post:
      operationId: changePassword
      description: Change the caller's password. The returned token replaces the revoked
        one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: Email a code. The response is the same whether or not the address
        has an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmationRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /checklist-events:
    get:
      operationId: listChecklistEvents
      parameters:
      - in: query
        name: checklist_item_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      tags:
      - checklist-events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedChecklistEventList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createChecklistEvent
      tags:
      - checklist-events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChecklistEventRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistEvent'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistEvent'
          description: The id is already stored.
        4XX:
          $ref: '#/components/responses/Error'
  /clock-events:
    post:
      operationId: createClockEvent
      tags:
      - clock-events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClockEventRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClockEvent'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClockEvent'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /clock-events/{id}:
    get:
      operationId: getClockEvent
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - clock-events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClockEvent'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /combined-reports:
    get:
      operationId: listCombinedReports
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      tags:
      - combined-reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCombinedReportList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createCombinedReport
      tags:
      - combined-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CombinedReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CombinedReport'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CombinedReport'
          description: The id is already stored.
        4XX:
          $ref: '#/components/responses/Error'
  /combined-reports/{id}:
    get:
      operationId: getCombinedReport
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - combined-reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CombinedReport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateCombinedReport
      description: Store the PDF that the app built from the combined report.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - combined-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCombinedReportPdfRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CombinedReport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /company:
    get:
      operationId: getCompany
      tags:
      - company
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateCompany
      tags:
      - company
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCompanyRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /daily-reports:
    get:
      operationId: listDailyReports
      parameters:
      - in: query
        name: author_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      tags:
      - daily-reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDailyReportList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createDailyReport
      tags:
      - daily-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DailyReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DailyReport'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DailyReport'
          description: The id is already stored.
        4XX:
          $ref: '#/components/responses/Error'
  /daily-reports/{id}:
    get:
      operationId: getDailyReport
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - daily-reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DailyReport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /daily-reports/combine-status:
    get:
      operationId: getCombineStatus
      description: Which subcontractors have reported for a site and date, and what
        is already combined.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - daily-reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CombineStatus'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /dashboard:
    get:
      operationId: getDashboard
      description: |-
        Return attendance for the published shifts that overlap a day.

        A person with two shifts can have two rows in one list.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Defaults to the company's current date.
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      tags:
      - dashboard
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /devices:
    post:
      operationId: registerDevice
      description: Replace the registration of the installation that `token` identifies.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /devices/unregister:
    post:
      operationId: unregisterDevice
      description: |-
        Delete the registration of `token`, if any, so that the server sends its reminders.

        A phone that signed out offline has no session, so its random `token` is the credential.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /employees:
    get:
      operationId: listEmployees
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: is_subcontractor
        schema:
          type: boolean
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: role
        schema:
          type: string
          enum:
          - admin
          - employee
      - in: query
        name: search
        schema:
          type: string
      tags:
      - employees
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEmployeeList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createEmployee
      tags:
      - employees
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmployeeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /employees/{id}:
    get:
      operationId: getEmployee
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - employees
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateEmployee
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - employees
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEmployeeRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Employee'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /employees/{id}/deactivation-preview:
    get:
      operationId: getDeactivationPreview
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - employees
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeactivationPreview'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /employees/import:
    post:
      operationId: importEmployees
      description: |-
        Add or update employees from a CSV file, matched by email address.

        A dry run lists invalid rows in `errors`. Otherwise they cause a 400, and nothing is stored.
      tags:
      - employees
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/EmployeeImportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmployeeImportResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /forms:
    get:
      operationId: listForms
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      tags:
      - forms
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFormList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createForm
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      tags:
      - forms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FormRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Form'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /forms/{id}:
    get:
      operationId: getForm
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - forms
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Form'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateForm
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - forms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFormRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Form'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: getHealth
      description: Answer 204, which a Wi-Fi login page does not.
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /incidents:
    get:
      operationId: listIncidents
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: reporter_id
        schema:
          type: string
          format: uuid
      - in: query
        name: severity
        schema:
          type: string
          enum:
          - high
          - low
          - medium
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      - in: query
        name: status
        schema:
          type: string
          enum:
          - closed
          - investigating
          - open
      tags:
      - incidents
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedIncidentList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createIncident
      tags:
      - incidents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IncidentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: The id is already stored.
        4XX:
          $ref: '#/components/responses/Error'
  /incidents/{id}:
    get:
      operationId: getIncident
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - incidents
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateIncident
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - incidents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedIncidentStatusRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /job-tasks:
    get:
      operationId: listJobTasks
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: job_id
        schema:
          type: string
          format: uuid
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      tags:
      - job-tasks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedJobTaskList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createJobTask
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      tags:
      - job-tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobTaskRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobTask'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /job-tasks/{id}:
    get:
      operationId: getJobTask
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - job-tasks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobTask'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateJobTask
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - job-tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedJobTaskRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JobTask'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /jobs:
    get:
      operationId: listJobs
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      tags:
      - jobs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedJobList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createJob
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JobRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /jobs/{id}:
    get:
      operationId: getJob
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - jobs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateJob
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedJobRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Job'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /leave-requests:
    get:
      operationId: listLeaveRequests
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      - in: query
        name: status
        schema:
          type: string
          enum:
          - approved
          - cancelled
          - declined
          - pending
          - withdrawn
      - in: query
        name: user_id
        schema:
          type: string
          format: uuid
      tags:
      - leave-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeaveRequestList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createLeaveRequest
      tags:
      - leave-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeaveRequestRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /leave-requests/{id}:
    get:
      operationId: getLeaveRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - leave-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /leave-requests/{id}/approve:
    post:
      operationId: approveLeaveRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - leave-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeaveReviewRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /leave-requests/{id}/cancel:
    post:
      operationId: cancelLeaveRequest
      description: Cancel approved leave.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - leave-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeaveReviewRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /leave-requests/{id}/decline:
    post:
      operationId: declineLeaveRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - leave-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeaveReviewRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /leave-requests/{id}/withdraw:
    post:
      operationId: withdrawLeaveRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - leave-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequest'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /licences:
    get:
      operationId: listLicences
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: expires_before
        schema:
          type: string
          format: date
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: status
        schema:
          type: string
          enum:
          - expired
          - expiring
          - valid
      - in: query
        name: user_active
        schema:
          type: boolean
      - in: query
        name: user_id
        schema:
          type: string
          format: uuid
      tags:
      - licences
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLicenceList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createLicence
      tags:
      - licences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LicenceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Licence'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /licences/{id}:
    get:
      operationId: getLicence
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - licences
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Licence'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateLicence
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - licences
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLicenceRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Licence'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteLicence
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - licences
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /location-samples:
    post:
      operationId: createLocationSamples
      tags:
      - location-samples
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LocationSampleBatchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LocationSampleBatch'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LocationSampleBatch'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/email-change:
    post:
      operationId: requestEmailChange
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/email-change/confirm:
    post:
      operationId: confirmEmailChange
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /me/mobile-change:
    post:
      operationId: requestMobileChange
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MobileChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /me/mobile-change/confirm:
    post:
      operationId: confirmMobileChange
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /media:
    post:
      operationId: uploadMedia
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MediaUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaFile'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaFile'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /media/{id}:
    get:
      operationId: downloadMedia
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - media
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /posts:
    get:
      operationId: listPosts
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - in: query
        name: kind
        schema:
          type: string
          enum:
          - news
          - order
          - toolbox
      - in: query
        name: needs_action
        schema:
          type: boolean
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPostList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createPost
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /posts/{id}:
    get:
      operationId: getPost
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updatePost
      description: Edit a post that nobody has acknowledged, or archive or restore
        any post.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPostEditRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deletePost
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /posts/{id}/remind:
    post:
      operationId: remindPostAudience
      description: Notify those who have not acknowledged the post, at most once in
        a clock hour.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RemindResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /posts/{id}/sign-offs:
    get:
      operationId: getSignOffs
      description: Everyone who has acknowledged the post or is asked to, by name.
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      tags:
      - posts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSignOffList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /refused-clock-events:
    get:
      operationId: listRefusedClockEvents
      description: Clock-ins that have no entry, each with its clock-outs.
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      tags:
      - refused-clock-events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRefusedClockEventList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /refused-clock-events/{id}/dismiss:
    post:
      operationId: dismissRefusedClockEvent
      description: Take the event off the list. It stays stored.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - refused-clock-events
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /reminders:
    get:
      operationId: listReminders
      description: |-
        List the caller's reminders of the next 7 days, earliest first.

        Every shift has a `clock_out` reminder, so that a phone can schedule it after an offline
        clock-in. The phone must schedule it only while the user is clocked in.
      parameters:
      - in: query
        name: kind
        schema:
          enum:
          - task
          - shift
          - clock_out
          type: string
          minLength: 1
      tags:
      - reminders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReminderList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /shifts:
    get:
      operationId: listShifts
      description: |-
        Date filters match the day on which a shift starts.

        Deleting a published shift cancels it. Changing its user or site cancels it and returns a new
        shift.
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
        description: True omits cancelled shifts.
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - in: query
        name: leave_request_id
        schema:
          type: string
          format: uuid
        description: The shifts that this leave request overlaps.
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      - in: query
        name: status
        schema:
          type: string
          enum:
          - cancelled
          - draft
          - published
      - in: query
        name: user_id
        schema:
          type: string
          format: uuid
      tags:
      - shifts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedShiftList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createShift
      description: |-
        Date filters match the day on which a shift starts.

        Deleting a published shift cancels it. Changing its user or site cancels it and returns a new
        shift.
      tags:
      - shifts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShiftRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shift'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /shifts/{id}:
    get:
      operationId: getShift
      description: |-
        Date filters match the day on which a shift starts.

        Deleting a published shift cancels it. Changing its user or site cancels it and returns a new
        shift.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - shifts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shift'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateShift
      description: |-
        Date filters match the day on which a shift starts.

        Deleting a published shift cancels it. Changing its user or site cancels it and returns a new
        shift.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - shifts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedShiftRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Shift'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteShift
      description: |-
        Date filters match the day on which a shift starts.

        Deleting a published shift cancels it. Changing its user or site cancels it and returns a new
        shift.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - shifts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /shifts/bulk-create:
    post:
      operationId: bulkCreateShifts
      description: Create one shift for each user on each date, or none if any would
        overlap.
      tags:
      - shifts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShiftBatchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedShifts'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /shifts/copy-week:
    post:
      operationId: copyWeek
      description: Copy 7 days of shifts as drafts at the same local times.
      tags:
      - shifts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CopyWeekRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CopyWeekResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /shifts/publish-week:
    post:
      operationId: publishWeek
      description: Publish 7 days of drafts, with one notification for each employee.
      tags:
      - shifts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PublishWeekRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublishWeekResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /site-documents:
    get:
      operationId: listSiteDocuments
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      tags:
      - site-documents
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSiteDocumentList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createSiteDocument
      tags:
      - site-documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SiteDocumentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SiteDocument'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /site-documents/{id}:
    get:
      operationId: getSiteDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - site-documents
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SiteDocument'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateSiteDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - site-documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSiteDocumentRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SiteDocument'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteSiteDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - site-documents
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /sites:
    get:
      operationId: listSites
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      tags:
      - sites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSiteList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createSite
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SiteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /sites/{id}:
    get:
      operationId: getSite
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - sites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateSite
      description: 'Queued clock events may refer to these records, so `active: false`
        replaces deletion.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSiteRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /system-status:
    get:
      operationId: getSystemStatus
      tags:
      - system-status
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SystemStatus'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /task-assignments:
    get:
      operationId: listTaskAssignments
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      tags:
      - task-assignments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTaskAssignmentList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createTaskAssignment
      tags:
      - task-assignments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskAssignmentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskAssignment'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskAssignment'
          description: The id is already stored.
        4XX:
          $ref: '#/components/responses/Error'
  /task-assignments/{id}:
    get:
      operationId: getTaskAssignment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - task-assignments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskAssignment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateTaskAssignment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - task-assignments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTaskAssignmentRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskAssignment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /task-assignments/{id}/remind:
    post:
      operationId: remindTaskAssignees
      description: Remind everyone who has not finished the task item of `due_on`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - task-assignments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignmentReminderRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReminderResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /task-assignments/{id}/stop:
    post:
      operationId: stopTaskAssignment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - task-assignments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskAssignment'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /task-item-summaries:
    get:
      operationId: listTaskItemSummaries
      description: Task items without their checklists; within a day, unfinished ones
        come first.
      parameters:
      - in: query
        name: active_since
        schema:
          type: string
          format: date
        description: Due on or after this date, or a one-off task that was still open
          on it.
      - in: query
        name: assignee_id
        schema:
          type: string
          format: uuid
      - in: query
        name: assignment_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      - in: query
        name: state
        schema:
          type: string
          enum:
          - done
          - missed
          - overdue
          - todo
      - in: query
        name: status
        schema:
          type: string
          enum:
          - done
          - todo
      tags:
      - task-item-summaries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTaskItemSummaryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /task-items:
    get:
      operationId: listTaskItems
      parameters:
      - in: query
        name: active_since
        schema:
          type: string
          format: date
        description: Due on or after this date, or a one-off task that was still open
          on it.
      - in: query
        name: assignee_id
        schema:
          type: string
          format: uuid
      - in: query
        name: assignment_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      - in: query
        name: state
        schema:
          type: string
          enum:
          - done
          - missed
          - overdue
          - todo
      - in: query
        name: status
        schema:
          type: string
          enum:
          - done
          - todo
      tags:
      - task-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTaskItemList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /task-items/{id}:
    get:
      operationId: getTaskItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - task-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskItem'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /task-items/{id}/remind:
    post:
      operationId: remindTaskAssignee
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - task-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReminderResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /task-items/board:
    get:
      operationId: getTaskBoard
      parameters:
      - in: query
        name: assignee_id
        schema:
          type: string
          format: uuid
      - in: query
        name: date
        schema:
          type: string
          format: date
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      tags:
      - task-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskBoard'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /task-items/completion:
    get:
      operationId: getTaskCompletion
      description: Count an assignment's finished task items on each of the 14 days
        up to `end_date`.
      parameters:
      - in: query
        name: assignment_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      tags:
      - task-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskCompletion'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /task-templates:
    get:
      operationId: listTaskTemplates
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      tags:
      - task-templates
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTaskTemplateList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createTaskTemplate
      tags:
      - task-templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskTemplateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskTemplate'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /task-templates/{id}:
    get:
      operationId: getTaskTemplate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - task-templates
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskTemplate'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateTaskTemplate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - task-templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTaskTemplateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskTemplate'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteTaskTemplate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - task-templates
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
  /time-entries:
    get:
      operationId: listTimeEntries
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - in: query
        name: flagged
        schema:
          type: boolean
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      - in: query
        name: status
        schema:
          type: string
          enum:
          - approved
          - open
          - rejected
          - submitted
      - in: query
        name: user_id
        schema:
          type: string
          format: uuid
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTimeEntryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: createTimeEntry
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTimeEntryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /time-entries/{id}:
    get:
      operationId: getTimeEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateTimeEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTimeEntryEditRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /time-entries/{id}/approve:
    post:
      operationId: approveTimeEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExpectedVersionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /time-entries/{id}/reject:
    post:
      operationId: rejectTimeEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntryRejectionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /time-entries/{id}/reopen:
    post:
      operationId: reopenTimeEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntryReopeningRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /time-entries/{id}/revisions:
    get:
      operationId: listTimeEntryRevisions
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          pattern: ^[0-9a-fA-F-]{36}$
        required: true
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 500
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTimeEntryRevisionList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /time-entries/bulk-approve:
    post:
      operationId: approveTimeEntries
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkApprovalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BulkApprovalResult'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /time-entries/export:
    get:
      operationId: exportTimeEntries
      description: Approved entries by default. Open and rejected entries are never
        exported.
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - in: query
        name: flagged
        schema:
          type: boolean
      - in: query
        name: group_by
        schema:
          enum:
          - entry
          - employee
          - job
          type: string
          default: entry
          minLength: 1
      - in: query
        name: include_submitted
        schema:
          type: boolean
          default: false
        description: Adds entries that wait for review to the approved ones.
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      - in: query
        name: status
        schema:
          type: string
          enum:
          - approved
          - open
          - rejected
          - submitted
      - in: query
        name: user_id
        schema:
          type: string
          format: uuid
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /time-entries/summary:
    get:
      operationId: getTimeEntrySummary
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - in: query
        name: flagged
        schema:
          type: boolean
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      - in: query
        name: status
        schema:
          type: string
          enum:
          - approved
          - open
          - rejected
          - submitted
      - in: query
        name: user_id
        schema:
          type: string
          format: uuid
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntrySummary'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
  /timezones:
    get:
      operationId: listTimezones
      description: List the IANA time zones to offer; Hermes has no Intl.supportedValuesOf.
      tags:
      - timezones
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimezoneList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
components:
  schemas:
    Acknowledgement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        post_id:
          type: string
          format: uuid
        post_revision:
          type: integer
          minimum: 1
          description: The revision that was read; by default the latest.
        user_id:
          type: string
          format: uuid
          description: By default the caller. An admin who presents a talk names the
            attendee.
        user_name:
          type: string
        at:
          type: string
          format: date-time
        signature_id:
          type: string
          format: uuid
          nullable: true
        collected_by_name:
          type: string
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - at
      - collected_by_name
      - created_at
      - id
      - post_id
      - post_revision
      - signature_id
      - user_id
      - user_name
    AcknowledgementRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        post_id:
          type: string
          format: uuid
        post_revision:
          type: integer
          minimum: 1
          description: The revision that was read; by default the latest.
        user_id:
          type: string
          format: uuid
          description: By default the caller. An admin who presents a talk names the
            attendee.
        at:
          type: string
          format: date-time
        signature_id:
          type: string
          format: uuid
          nullable: true
      required:
      - at
      - id
      - post_id
    ActivityEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        kind:
          enum:
          - work
          - break
          type: string
        job_id:
          type: string
          format: uuid
          nullable: true
        task_id:
          type: string
          format: uuid
          nullable: true
      required:
      - at
      - id
      - job_id
      - kind
      - task_id
    ActivityEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        in_event_id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        kind:
          enum:
          - work
          - break
          type: string
        job_id:
          type: string
          format: uuid
          nullable: true
        task_id:
          type: string
          format: uuid
          nullable: true
      required:
      - at
      - id
      - in_event_id
      - kind
    Alert:
      type: object
      description: A missed clock-in has a shift_id; every other alert has a time_entry_id.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - outside_fence
          - left_site
          - missed_clock
          type: string
        at:
          type: string
          format: date-time
        read:
          type: boolean
        resolved:
          type: boolean
        distance_m:
          type: number
          format: double
          nullable: true
        clock_event_type:
          enum:
          - in
          - out
          - null
          type: string
          nullable: true
        user_id:
          type: string
          format: uuid
        user_name:
          type: string
        site_id:
          type: string
          format: uuid
        site_name:
          type: string
        shift_id:
          type: string
          format: uuid
          nullable: true
        time_entry_id:
          type: string
          format: uuid
          nullable: true
      required:
      - at
      - clock_event_type
      - distance_m
      - id
      - kind
      - read
      - resolved
      - shift_id
      - site_id
      - site_name
      - time_entry_id
      - user_id
      - user_name
    AssignmentReminderRequest:
      type: object
      properties:
        due_on:
          type: string
          format: date
      required:
      - due_on
    BreakPeriod:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
          nullable: true
      required:
      - end
      - start
    BulkApprovalRequest:
      type: object
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/EntryVersionRequest'
      required:
      - entries
    BulkApprovalResult:
      type: object
      properties:
        approved_ids:
          type: array
          items:
            type: string
            format: uuid
        skipped_entries:
          type: array
          items:
            $ref: '#/components/schemas/SkippedEntry'
      required:
      - approved_ids
      - skipped_entries
    ChecklistDefinition:
      type: object
      properties:
        text:
          type: string
          maxLength: 300
        requires_photo:
          type: boolean
          default: false
      required:
      - requires_photo
      - text
    ChecklistDefinitionRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 300
        requires_photo:
          type: boolean
          default: false
      required:
      - text
    ChecklistEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        checklist_item_id:
          type: string
          format: uuid
        done:
          type: boolean
        at:
          type: string
          format: date-time
        note:
          type: string
          maxLength: 1000
        photo_id:
          type: string
          format: uuid
          nullable: true
      required:
      - at
      - checklist_item_id
      - done
      - id
      - note
      - photo_id
    ChecklistEventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        checklist_item_id:
          type: string
          format: uuid
        done:
          type: boolean
        at:
          type: string
          format: date-time
        note:
          type: string
          maxLength: 1000
        photo_id:
          type: string
          format: uuid
          nullable: true
      required:
      - at
      - checklist_item_id
      - done
      - id
    ChecklistItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 300
        requires_photo:
          type: boolean
        done:
          type: boolean
        latest_event:
          allOf:
          - $ref: '#/components/schemas/ChecklistEvent'
          nullable: true
      required:
      - done
      - id
      - latest_event
      - requires_photo
      - text
    ClockEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - in
          - out
          type: string
        user_id:
          type: string
          format: uuid
        time_entry_id:
          type: string
          format: uuid
          nullable: true
        in_event_id:
          type: string
          format: uuid
          nullable: true
        site_id:
          type: string
          format: uuid
        shift_id:
          type: string
          format: uuid
          nullable: true
        job_id:
          type: string
          format: uuid
          nullable: true
        task_id:
          type: string
          format: uuid
          nullable: true
        photo_id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        device_time:
          type: string
          format: date-time
        received_at:
          type: string
          format: date-time
        reported_end:
          type: string
          format: date-time
          nullable: true
        edit_reason:
          type: string
        note:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        accuracy_m:
          type: number
          format: double
          nullable: true
        is_mocked:
          type: boolean
        geofence:
          allOf:
          - $ref: '#/components/schemas/Geofence'
        distance_m:
          type: number
          format: double
          nullable: true
        inside_fence:
          type: boolean
          nullable: true
        form_version_id:
          type: string
          format: uuid
          nullable: true
        form_answers:
          type: array
          items:
            $ref: '#/components/schemas/FormAnswer'
        flags:
          type: array
          items:
            enum:
            - outside_fence
            - no_location
            - mock_location
            - late_sync
            - clock_skew
            - left_site
            - tracking_gap
            - missing_clock_out
            - long_break
            - edited
            - event_conflict
            type: string
        flag_details:
          type: array
          items:
            $ref: '#/components/schemas/FlagDetail'
      required:
      - accuracy_m
      - at
      - device_time
      - distance_m
      - edit_reason
      - flag_details
      - flags
      - form_answers
      - form_version_id
      - geofence
      - id
      - in_event_id
      - inside_fence
      - is_mocked
      - job_id
      - lat
      - lng
      - note
      - photo_id
      - received_at
      - reported_end
      - shift_id
      - site_id
      - task_id
      - time_entry_id
      - type
      - user_id
    ClockEventRequest:
      type: object
      description: An `in` has shift_id or job_id. An `out` has in_event_id.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - in
          - out
          type: string
        at:
          type: string
          format: date-time
        device_time:
          type: string
          format: date-time
        photo_id:
          type: string
          format: uuid
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracy_m:
          type: number
          format: double
          minimum: 0
          nullable: true
        is_mocked:
          type: boolean
        shift_id:
          type: string
          format: uuid
          nullable: true
        job_id:
          type: string
          format: uuid
          nullable: true
        task_id:
          type: string
          format: uuid
          nullable: true
        form_version_id:
          type: string
          format: uuid
          nullable: true
        form_answers:
          type: object
          additionalProperties:
            oneOf:
            - type: string
            - type: number
            - type: boolean
            nullable: true
        note:
          type: string
          maxLength: 1000
        in_event_id:
          type: string
          format: uuid
          nullable: true
        reported_end:
          type: string
          format: date-time
          nullable: true
        edit_reason:
          type: string
          maxLength: 1000
      required:
      - accuracy_m
      - at
      - device_time
      - id
      - lat
      - lng
      - photo_id
      - type
    CodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
    CombineStatus:
      type: object
      properties:
        reports:
          type: array
          items:
            $ref: '#/components/schemas/DailyReport'
        missing_subcontractors:
          type: array
          items:
            $ref: '#/components/schemas/MissingSubcontractor'
        combined_reports:
          type: array
          items:
            $ref: '#/components/schemas/CombinedReport'
      required:
      - combined_reports
      - missing_subcontractors
      - reports
    CombinedReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        site_id:
          type: string
          format: uuid
        site_name:
          type: string
        date:
          type: string
          format: date
        supplement_number:
          type: integer
          description: 0 for the first combined report of a site and date.
        report_ids:
          type: array
          items:
            type: string
            format: uuid
        reports:
          type: array
          items:
            $ref: '#/components/schemas/DailyReport'
        pdf_id:
          type: string
          format: uuid
          nullable: true
        created_by_name:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - created_by_name
      - date
      - id
      - pdf_id
      - report_ids
      - reports
      - site_id
      - site_name
      - supplement_number
    CombinedReportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        site_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
      required:
      - date
      - id
      - site_id
    Company:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        timezone:
          type: string
          maxLength: 64
        first_weekday:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Monday.
        late_grace_min:
          type: integer
          maximum: 240
          minimum: 0
        always_send_shift_reminders:
          type: boolean
        is_email_configured:
          type: boolean
        is_sms_configured:
          type: boolean
      required:
      - always_send_shift_reminders
      - first_weekday
      - id
      - is_email_configured
      - is_sms_configured
      - late_grace_min
      - name
      - timezone
    CopyWeekRequest:
      type: object
      properties:
        site_id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
        source_start_date:
          type: string
          format: date
        target_start_date:
          type: string
          format: date
      required:
      - source_start_date
      - target_start_date
    CopyWeekResult:
      type: object
      properties:
        created_shifts:
          type: array
          items:
            $ref: '#/components/schemas/Shift'
        skipped_shifts:
          type: array
          items:
            $ref: '#/components/schemas/SkippedShift'
      required:
      - created_shifts
      - skipped_shifts
    CreatedShifts:
      type: object
      properties:
        created_shifts:
          type: array
          items:
            $ref: '#/components/schemas/Shift'
      required:
      - created_shifts
    DailyReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        site_id:
          type: string
          format: uuid
        site_name:
          type: string
        date:
          type: string
          format: date
        author_id:
          type: string
          format: uuid
        author_name:
          type: string
        is_subcontractor:
          type: boolean
        subcontractor_company:
          type: string
        notes:
          type: string
          maxLength: 20000
        headcount:
          type: integer
          maximum: 9999
          minimum: 0
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
        signature_id:
          type: string
          format: uuid
        signed_at:
          type: string
          format: date-time
        pdf_id:
          type: string
          format: uuid
          nullable: true
        combined_into_id:
          type: string
          format: uuid
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - author_id
      - author_name
      - combined_into_id
      - created_at
      - date
      - headcount
      - id
      - is_subcontractor
      - notes
      - pdf_id
      - photo_ids
      - signature_id
      - signed_at
      - site_id
      - site_name
      - subcontractor_company
    DailyReportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        site_id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        notes:
          type: string
          minLength: 1
          maxLength: 20000
        headcount:
          type: integer
          maximum: 9999
          minimum: 0
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
        signature_id:
          type: string
          format: uuid
        signed_at:
          type: string
          format: date-time
        pdf_id:
          type: string
          format: uuid
          nullable: true
      required:
      - date
      - headcount
      - id
      - notes
      - signature_id
      - site_id
    DailyTotal:
      type: object
      properties:
        paid_minutes:
          type: integer
          description: Of submitted and approved entries.
        approved_minutes:
          type: integer
        submitted_minutes:
          type: integer
        unflagged_minutes:
          type: integer
          description: Of submitted entries with no flag.
        entry_count:
          type: integer
        open_count:
          type: integer
        submitted_count:
          type: integer
        approved_count:
          type: integer
        rejected_count:
          type: integer
        flagged_count:
          type: integer
          description: Submitted entries with a flag.
        unflagged_count:
          type: integer
          description: Submitted entries with no flag.
        date:
          type: string
          format: date
      required:
      - approved_count
      - approved_minutes
      - date
      - entry_count
      - flagged_count
      - open_count
      - paid_minutes
      - rejected_count
      - submitted_count
      - submitted_minutes
      - unflagged_count
      - unflagged_minutes
    Dashboard:
      type: object
      properties:
        date:
          type: string
          format: date
        working:
          type: array
          items:
            $ref: '#/components/schemas/DashboardRow'
        late:
          type: array
          items:
            $ref: '#/components/schemas/DashboardRow'
        absent:
          type: array
          items:
            $ref: '#/components/schemas/DashboardRow'
        early_leave:
          type: array
          items:
            $ref: '#/components/schemas/DashboardRow'
        not_arrived:
          type: array
          items:
            $ref: '#/components/schemas/DashboardRow'
        on_leave:
          type: array
          items:
            $ref: '#/components/schemas/DashboardRow'
      required:
      - absent
      - date
      - early_leave
      - late
      - not_arrived
      - on_leave
      - working
    DashboardRow:
      type: object
      properties:
        user_id:
          type: string
          format: uuid
        user_name:
          type: string
        mobile:
          type: string
        site_name:
          type: string
          nullable: true
        shift_id:
          type: string
          format: uuid
          nullable: true
        shift_start:
          type: string
          format: date-time
          nullable: true
        shift_end:
          type: string
          format: date-time
          nullable: true
        time_entry_id:
          type: string
          format: uuid
          nullable: true
        time_entry_start:
          type: string
          format: date-time
          nullable: true
        time_entry_end:
          type: string
          format: date-time
          nullable: true
        leave_request_id:
          type: string
          format: uuid
          nullable: true
        leave_end_date:
          type: string
          format: date
          nullable: true
        minutes:
          type: integer
          nullable: true
          description: How late or early, in late, not_arrived and early_leave.
      required:
      - leave_end_date
      - leave_request_id
      - minutes
      - mobile
      - shift_end
      - shift_id
      - shift_start
      - site_name
      - time_entry_end
      - time_entry_id
      - time_entry_start
      - user_id
      - user_name
    DeactivationPreview:
      type: object
      properties:
        future_shift_count:
          type: integer
        open_time_entry:
          allOf:
          - $ref: '#/components/schemas/OpenTimeEntry'
          nullable: true
        last_synced_at:
          type: string
          format: date-time
          nullable: true
      required:
      - future_shift_count
      - last_synced_at
      - open_time_entry
    Device:
      type: object
      properties:
        token:
          type: string
          maxLength: 200
        notifications_enabled:
          type: boolean
        reminder_keys:
          type: array
          items:
            type: string
            maxLength: 200
          maxItems: 200
      required:
      - notifications_enabled
      - reminder_keys
      - token
    DeviceRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 200
        notifications_enabled:
          type: boolean
        reminder_keys:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
          maxItems: 200
      required:
      - notifications_enabled
      - reminder_keys
      - token
    DeviceTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - token
    EmailChangeRequest:
      type: object
      properties:
        current_password:
          type: string
          minLength: 1
          maxLength: 1024
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - current_password
      - email
    Employee:
      type: object
      description: Contact details are null, except for the person and admins.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        role:
          enum:
          - admin
          - employee
          type: string
        photo_id:
          type: string
          format: uuid
          nullable: true
        is_subcontractor:
          type: boolean
        subcontractor_company:
          type: string
          maxLength: 200
        active:
          type: boolean
        email:
          type: string
          format: email
          nullable: true
        mobile:
          type: string
          nullable: true
        employee_number:
          type: string
          nullable: true
        last_synced_at:
          type: string
          format: date-time
          nullable: true
      required:
      - active
      - email
      - employee_number
      - id
      - is_subcontractor
      - last_synced_at
      - mobile
      - name
      - photo_id
      - role
      - subcontractor_company
    EmployeeImportRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        dry_run:
          type: boolean
          default: false
      required:
      - file
    EmployeeImportResult:
      type: object
      properties:
        created_count:
          type: integer
        updated_count:
          type: integer
        unchanged_count:
          type: integer
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
        ignored_columns:
          type: array
          items:
            type: string
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportRowError'
      required:
      - created_count
      - errors
      - ignored_columns
      - rows
      - unchanged_count
      - updated_count
    EmployeeRequest:
      type: object
      description: A new employee without `password` is emailed how to set one.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          enum:
          - admin
          - employee
          type: string
        mobile:
          type: string
        password:
          type: string
          minLength: 1
          maxLength: 1024
        employee_number:
          type: string
          maxLength: 50
        is_subcontractor:
          type: boolean
        subcontractor_company:
          type: string
          maxLength: 200
        active:
          type: boolean
      required:
      - email
      - name
    EmployeeTotal:
      type: object
      properties:
        paid_minutes:
          type: integer
          description: Of submitted and approved entries.
        approved_minutes:
          type: integer
        submitted_minutes:
          type: integer
        unflagged_minutes:
          type: integer
          description: Of submitted entries with no flag.
        entry_count:
          type: integer
        open_count:
          type: integer
        submitted_count:
          type: integer
        approved_count:
          type: integer
        rejected_count:
          type: integer
        flagged_count:
          type: integer
          description: Submitted entries with a flag.
        unflagged_count:
          type: integer
          description: Submitted entries with no flag.
        user_id:
          type: string
          format: uuid
        user_name:
          type: string
      required:
      - approved_count
      - approved_minutes
      - entry_count
      - flagged_count
      - open_count
      - paid_minutes
      - rejected_count
      - submitted_count
      - submitted_minutes
      - unflagged_count
      - unflagged_minutes
      - user_id
      - user_name
    EntryActivityEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        kind:
          enum:
          - work
          - break
          type: string
        job_id:
          type: string
          format: uuid
          nullable: true
        job_name:
          type: string
          nullable: true
        task_id:
          type: string
          format: uuid
          nullable: true
        task_name:
          type: string
          nullable: true
      required:
      - at
      - id
      - job_id
      - job_name
      - kind
      - task_id
      - task_name
    EntryEvidence:
      type: object
      properties:
        geofence:
          $ref: '#/components/schemas/Geofence'
        clock_events:
          type: array
          items:
            $ref: '#/components/schemas/ClockEvent'
        location_samples:
          type: array
          items:
            $ref: '#/components/schemas/LocationSample'
        breaks:
          type: array
          items:
            $ref: '#/components/schemas/BreakPeriod'
        off_site_periods:
          type: array
          items:
            $ref: '#/components/schemas/OffSitePeriod'
        late_minutes:
          type: integer
        early_leave_minutes:
          type: integer
      required:
      - breaks
      - clock_events
      - early_leave_minutes
      - geofence
      - late_minutes
      - location_samples
      - off_site_periods
    EntryRejectionRequest:
      type: object
      properties:
        expected_updated_at:
          type: string
          format: date-time
          description: The request gets 409 if the entry's updated_at differs.
        review_comment:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - review_comment
    EntryReopeningRequest:
      type: object
      properties:
        expected_updated_at:
          type: string
          format: date-time
          description: The request gets 409 if the entry's updated_at differs.
        edit_reason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - edit_reason
    EntryValues:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
          nullable: true
        break_minutes:
          type: integer
        paid_minutes:
          type: integer
        status:
          enum:
          - open
          - submitted
          - approved
          - rejected
          type: string
        site_name:
          type: string
        job_name:
          type: string
          nullable: true
        task_name:
          type: string
          nullable: true
      required:
      - break_minutes
      - end
      - job_name
      - paid_minutes
      - site_name
      - start
      - status
      - task_name
    EntryVersionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        expected_updated_at:
          type: string
          format: date-time
      required:
      - expected_updated_at
      - id
    ExpectedVersionRequest:
      type: object
      properties:
        expected_updated_at:
          type: string
          format: date-time
          description: The request gets 409 if the entry's updated_at differs.
    FlagDetail:
      type: object
      properties:
        flag:
          enum:
          - outside_fence
          - no_location
          - mock_location
          - late_sync
          - clock_skew
          - left_site
          - tracking_gap
          - missing_clock_out
          - long_break
          - edited
          - event_conflict
          type: string
        value:
          type: integer
          nullable: true
          description: Metres for outside_fence, else minutes. clock_skew is negative
            when behind.
      required:
      - flag
      - value
    Form:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        active:
          type: boolean
        version_id:
          type: string
          format: uuid
        site_ids:
          type: array
          items:
            type: string
            format: uuid
        fields:
          type: array
          items:
            $ref: '#/components/schemas/FormField'
          maxItems: 50
      required:
      - active
      - fields
      - id
      - name
      - site_ids
      - version_id
    FormAnswer:
      type: object
      description: An answer with the label that was shown. A photo's `value` is a
        media id.
      properties:
        key:
          type: string
        label:
          type: string
        type:
          enum:
          - text
          - number
          - yes_no
          - choice
          - photo
          type: string
        value:
          oneOf:
          - type: string
          - type: number
          - type: boolean
          nullable: true
      required:
      - key
      - label
      - type
      - value
    FormField:
      type: object
      properties:
        key:
          type: string
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        label:
          type: string
          maxLength: 200
        type:
          enum:
          - text
          - number
          - yes_no
          - choice
          - photo
          type: string
        required:
          type: boolean
          default: false
        choices:
          type: array
          items:
            type: string
            maxLength: 200
          maxItems: 50
      required:
      - choices
      - key
      - label
      - required
      - type
    FormFieldRequest:
      type: object
      properties:
        key:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        label:
          type: string
          minLength: 1
          maxLength: 200
        type:
          enum:
          - text
          - number
          - yes_no
          - choice
          - photo
          type: string
        required:
          type: boolean
          default: false
        choices:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
          maxItems: 50
      required:
      - key
      - label
      - type
    FormRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        active:
          type: boolean
        site_ids:
          type: array
          items:
            type: string
            format: uuid
        fields:
          type: array
          items:
            $ref: '#/components/schemas/FormFieldRequest'
          maxItems: 50
      required:
      - fields
      - name
    Geofence:
      type: object
      properties:
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        radius_m:
          type: integer
      required:
      - lat
      - lng
      - radius_m
    ImportRow:
      type: object
      properties:
        row_number:
          type: integer
        action:
          enum:
          - create
          - update
          - unchanged
          type: string
        name:
          type: string
        email:
          type: string
          format: email
        is_admin:
          type: boolean
        active:
          type: boolean
        changed_fields:
          type: array
          items:
            enum:
            - name
            - email
            - mobile
            - role
            - employee_number
            - is_subcontractor
            - subcontractor_company
            type: string
      required:
      - action
      - active
      - changed_fields
      - email
      - is_admin
      - name
      - row_number
    ImportRowError:
      type: object
      properties:
        row_number:
          type: integer
        attr:
          enum:
          - name
          - email
          - mobile
          - role
          - employee_number
          - is_subcontractor
          - subcontractor_company
          - null
          type: string
          nullable: true
        detail:
          type: string
      required:
      - attr
      - detail
      - row_number
    Incident:
      type: object
      properties:
        id:
          type: string
          format: uuid
        site_id:
          type: string
          format: uuid
        site_name:
          type: string
        reporter_id:
          type: string
          format: uuid
        reporter_name:
          type: string
        at:
          type: string
          format: date-time
        severity:
          enum:
          - low
          - medium
          - high
          type: string
        description:
          type: string
          maxLength: 10000
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
        status:
          enum:
          - open
          - investigating
          - closed
          type: string
        status_changed_at:
          type: string
          format: date-time
          nullable: true
        status_changed_by_name:
          type: string
          nullable: true
        created_at:
          type: string
          format: date-time
      required:
      - at
      - created_at
      - description
      - id
      - photo_ids
      - reporter_id
      - reporter_name
      - severity
      - site_id
      - site_name
      - status
      - status_changed_at
      - status_changed_by_name
    IncidentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        site_id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        severity:
          enum:
          - low
          - medium
          - high
          type: string
        description:
          type: string
          minLength: 1
          maxLength: 10000
        photo_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - at
      - description
      - id
      - severity
      - site_id
    Job:
      type: object
      properties:
        id:
          type: string
          format: uuid
        site_id:
          type: string
          format: uuid
        site_name:
          type: string
        name:
          type: string
          maxLength: 200
        active:
          type: boolean
      required:
      - active
      - id
      - name
      - site_id
      - site_name
    JobRequest:
      type: object
      properties:
        site_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        active:
          type: boolean
      required:
      - name
      - site_id
    JobTask:
      type: object
      properties:
        id:
          type: string
          format: uuid
        job_id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        active:
          type: boolean
      required:
      - active
      - id
      - job_id
      - name
    JobTaskRequest:
      type: object
      properties:
        job_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        active:
          type: boolean
      required:
      - job_id
      - name
    LeaveRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
          description: Defaults to the caller. Only an admin may name someone else.
        user_name:
          type: string
        type:
          enum:
          - annual
          - sick
          - unpaid
          - other
          type: string
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          description: Inclusive.
        note:
          type: string
          maxLength: 1000
        status:
          enum:
          - pending
          - approved
          - declined
          - withdrawn
          - cancelled
          type: string
        reviewer_name:
          type: string
          nullable: true
        reviewed_at:
          type: string
          format: date-time
          nullable: true
        review_comment:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - end_date
      - id
      - note
      - review_comment
      - reviewed_at
      - reviewer_name
      - start_date
      - status
      - type
      - user_id
      - user_name
    LeaveRequestRequest:
      type: object
      properties:
        user_id:
          type: string
          format: uuid
          description: Defaults to the caller. Only an admin may name someone else.
        type:
          enum:
          - annual
          - sick
          - unpaid
          - other
          type: string
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          description: Inclusive.
        note:
          type: string
          maxLength: 1000
      required:
      - end_date
      - start_date
      - type
    LeaveReviewRequest:
      type: object
      properties:
        review_comment:
          type: string
          default: ''
          maxLength: 1000
    Licence:
      type: object
      description: The scan is null, except for the holder and admins.
      properties:
        id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
        user_name:
          type: string
        title:
          type: string
          maxLength: 200
        number:
          type: string
          maxLength: 100
        expires_on:
          type: string
          format: date
        status:
          enum:
          - valid
          - expiring
          - expired
          type: string
        scan_id:
          type: string
          format: uuid
          nullable: true
        scan:
          allOf:
          - $ref: '#/components/schemas/MediaFile'
          nullable: true
      required:
      - expires_on
      - id
      - number
      - scan
      - scan_id
      - status
      - title
      - user_id
      - user_name
    LicenceRequest:
      type: object
      description: The scan is null, except for the holder and admins.
      properties:
        user_id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        number:
          type: string
          maxLength: 100
        expires_on:
          type: string
          format: date
        scan_id:
          type: string
          format: uuid
          nullable: true
      required:
      - expires_on
      - title
      - user_id
    LocationSample:
      type: object
      properties:
        id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracy_m:
          type: number
          format: double
          minimum: 0
        is_mocked:
          type: boolean
        distance_m:
          type: number
          format: double
        inside_fence:
          type: boolean
          nullable: true
          description: Null if too coarse to tell.
      required:
      - accuracy_m
      - at
      - distance_m
      - id
      - inside_fence
      - is_mocked
      - lat
      - lng
    LocationSampleBatch:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          description: Every id received, including those of samples discarded as
            outside work time.
      required:
      - ids
    LocationSampleBatchRequest:
      type: object
      properties:
        samples:
          type: array
          items:
            $ref: '#/components/schemas/LocationSampleRequest'
      required:
      - samples
    LocationSampleRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        in_event_id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracy_m:
          type: number
          format: double
          minimum: 0
        is_mocked:
          type: boolean
      required:
      - accuracy_m
      - at
      - id
      - in_event_id
      - lat
      - lng
    MediaFile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
        file_name:
          type: string
        content_type:
          type: string
        size_bytes:
          type: integer
      required:
      - content_type
      - file_name
      - id
      - size_bytes
      - url
    MediaUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - id
    MissingSubcontractor:
      type: object
      properties:
        user_id:
          type: string
          format: uuid
        user_name:
          type: string
        subcontractor_company:
          type: string
        last_report_date:
          type: string
          format: date
          nullable: true
          description: The last report for this site in the 30 days before the date.
      required:
      - last_report_date
      - subcontractor_company
      - user_id
      - user_name
    MobileChangeRequest:
      type: object
      properties:
        mobile:
          type: string
          minLength: 1
      required:
      - mobile
    NewTimeEntryRequest:
      type: object
      properties:
        job_id:
          type: string
          format: uuid
          nullable: true
        task_id:
          type: string
          format: uuid
          nullable: true
        user_id:
          type: string
          format: uuid
        site_id:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        break_minutes:
          type: integer
          minimum: 0
        edit_reason:
          type: string
          minLength: 1
          maxLength: 1000
        in_event_id:
          type: string
          format: uuid
          description: A refused clock-in to attach, with its clock-out.
      required:
      - edit_reason
      - end
      - site_id
      - start
      - user_id
    OffSitePeriod:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        max_distance_m:
          type: number
          format: double
      required:
      - end
      - max_distance_m
      - start
    OpenTimeEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        site_name:
          type: string
      required:
      - id
      - site_name
      - start
    PaginatedAcknowledgementList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Acknowledgement'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedAlertList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedChecklistEventList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistEvent'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedCombinedReportList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CombinedReport'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedDailyReportList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DailyReport'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedEmployeeList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Employee'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedFormList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Form'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedIncidentList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Incident'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedJobList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Job'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedJobTaskList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/JobTask'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedLeaveRequestList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LeaveRequest'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedLicenceList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Licence'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedPostList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedRefusedClockEventList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RefusedClockEvent'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedShiftList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Shift'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedSignOffList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SignOff'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedSiteDocumentList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SiteDocument'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedSiteList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Site'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTaskAssignmentList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TaskAssignment'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTaskItemList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TaskItem'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTaskItemSummaryList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TaskItemSummary'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTaskTemplateList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TaskTemplate'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTimeEntryList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TimeEntry'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTimeEntryRevisionList:
      type: object
      required:
      - next
      - results
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TimeEntryRevision'
        next:
          type: string
          format: uri
          nullable: true
    PasswordChangeRequest:
      type: object
      properties:
        current_password:
          type: string
          minLength: 1
          maxLength: 1024
        new_password:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - current_password
      - new_password
    PasswordResetConfirmationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        password:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - code
      - email
      - password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedCombinedReportPdfRequest:
      type: object
      properties:
        pdf_id:
          type: string
          format: uuid
    PatchedCompanyRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        first_weekday:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Monday.
        late_grace_min:
          type: integer
          maximum: 240
          minimum: 0
        always_send_shift_reminders:
          type: boolean
    PatchedEmployeeRequest:
      type: object
      description: A new employee without `password` is emailed how to set one.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          enum:
          - admin
          - employee
          type: string
        mobile:
          type: string
        password:
          type: string
          minLength: 1
          maxLength: 1024
        employee_number:
          type: string
          maxLength: 50
        is_subcontractor:
          type: boolean
        subcontractor_company:
          type: string
          maxLength: 200
        active:
          type: boolean
    PatchedFormRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        active:
          type: boolean
        site_ids:
          type: array
          items:
            type: string
            format: uuid
        fields:
          type: array
          items:
            $ref: '#/components/schemas/FormFieldRequest'
          maxItems: 50
    PatchedIncidentStatusRequest:
      type: object
      properties:
        status:
          enum:
          - open
          - investigating
          - closed
          type: string
    PatchedJobRequest:
      type: object
      properties:
        site_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        active:
          type: boolean
    PatchedJobTaskRequest:
      type: object
      properties:
        job_id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        active:
          type: boolean
    PatchedLicenceRequest:
      type: object
      description: The scan is null, except for the holder and admins.
      properties:
        user_id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        number:
          type: string
          maxLength: 100
        expires_on:
          type: string
          format: date
        scan_id:
          type: string
          format: uuid
          nullable: true
    PatchedPostEditRequest:
      type: object
      description: '`site_id` and `requires_signature` are fixed, so a queued acknowledgement
        stays valid.'
      properties:
        kind:
          enum:
          - toolbox
          - order
          - news
          type: string
        title:
          type: string
          minLength: 1
          maxLength: 200
        body:
          type: string
          minLength: 1
          maxLength: 20000
        attachment_ids:
          type: array
          items:
            type: string
            format: uuid
        active:
          type: boolean
          description: False when the post is archived.
    PatchedProfileRequest:
      type: object
      properties:
        photo_id:
          type: string
          format: uuid
          nullable: true
        language:
          enum:
          - en
          - es
          type: string
    PatchedShiftRequest:
      type: object
      description: One employee's scheduled time at one site.
      properties:
        user_id:
          type: string
          format: uuid
        site_id:
          type: string
          format: uuid
        job_id:
          type: string
          format: uuid
          nullable: true
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        status:
          enum:
          - draft
          - published
          - cancelled
          type: string
        reminder_min:
          type: integer
          maximum: 1440
          minimum: 0
          nullable: true
          description: Minutes before the start; null sends no reminder.
        note:
          type: string
          maxLength: 1000
    PatchedSiteDocumentRequest:
      type: object
      properties:
        site_id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        file_id:
          type: string
          format: uuid
    PatchedSiteRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radius_m:
          type: integer
          maximum: 2000
          minimum: 25
        form_id:
          type: string
          format: uuid
          nullable: true
        manager_ids:
          type: array
          items:
            type: string
            format: uuid
        active:
          type: boolean
    PatchedTaskAssignmentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        checklist:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistDefinitionRequest'
          maxItems: 200
        reminder_time:
          type: string
          format: time-local
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        repeat_weekdays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Monday. Empty for a one-off task.
          maxItems: 7
        due_on:
          type: string
          format: date
          description: The due date, or the first date of a repeating task.
        end_date:
          type: string
          format: date
          nullable: true
        assignee_ids:
          type: array
          items:
            type: string
            format: uuid
        site_id:
          type: string
          format: uuid
          nullable: true
    PatchedTaskTemplateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        checklist:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistDefinitionRequest'
          maxItems: 200
        reminder_time:
          type: string
          format: time-local
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        repeat_weekdays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Monday. Empty for a one-off task.
          maxItems: 7
    PatchedTimeEntryEditRequest:
      type: object
      description: edit_reason is required. An end closes an open entry.
      properties:
        job_id:
          type: string
          format: uuid
          nullable: true
        task_id:
          type: string
          format: uuid
          nullable: true
        expected_updated_at:
          type: string
          format: date-time
          description: The request gets 409 if the entry's updated_at differs.
        site_id:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        break_minutes:
          type: integer
          minimum: 0
        edit_reason:
          type: string
          minLength: 1
          maxLength: 1000
    Post:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - toolbox
          - order
          - news
          type: string
        title:
          type: string
          maxLength: 200
        body:
          type: string
          maxLength: 20000
        site_id:
          type: string
          format: uuid
          nullable: true
        site_name:
          type: string
          nullable: true
        requires_signature:
          type: boolean
        attachment_ids:
          type: array
          items:
            type: string
            format: uuid
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/MediaFile'
        author_id:
          type: string
          format: uuid
        author_name:
          type: string
        revision:
          type: integer
          description: Increases when the text or attachments change.
        active:
          type: boolean
          description: False when the post is archived.
        acknowledged_at:
          type: string
          format: date-time
          nullable: true
          description: When the caller acknowledged the post.
        needs_action:
          type: boolean
          description: Whether the caller is still asked to acknowledge the post.
        acknowledgement_count:
          type: integer
        acknowledged_revisions:
          type: array
          items:
            $ref: '#/components/schemas/PostRevision'
          description: Earlier revisions that the caller, or for an admin anyone,
            acknowledged.
        created_at:
          type: string
          format: date-time
      required:
      - acknowledged_at
      - acknowledged_revisions
      - acknowledgement_count
      - active
      - attachment_ids
      - attachments
      - author_id
      - author_name
      - body
      - created_at
      - id
      - kind
      - needs_action
      - requires_signature
      - revision
      - site_id
      - site_name
      - title
    PostRequest:
      type: object
      properties:
        kind:
          enum:
          - toolbox
          - order
          - news
          type: string
        title:
          type: string
          minLength: 1
          maxLength: 200
        body:
          type: string
          minLength: 1
          maxLength: 20000
        site_id:
          type: string
          format: uuid
          nullable: true
        requires_signature:
          type: boolean
        attachment_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - body
      - kind
      - title
    PostRevision:
      type: object
      properties:
        number:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        kind:
          enum:
          - toolbox
          - order
          - news
          type: string
        title:
          type: string
          maxLength: 200
        body:
          type: string
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/MediaFile'
      required:
      - attachments
      - body
      - kind
      - number
      - title
    PostRevisionRequest:
      type: object
      properties:
        number:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        kind:
          enum:
          - toolbox
          - order
          - news
          type: string
        title:
          type: string
          minLength: 1
          maxLength: 200
        body:
          type: string
          minLength: 1
      required:
      - body
      - kind
      - number
      - title
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        role:
          enum:
          - admin
          - employee
          type: string
        name:
          type: string
        email:
          type: string
          format: email
        mobile:
          type: string
        employee_number:
          type: string
        is_subcontractor:
          type: boolean
        subcontractor_company:
          type: string
        active:
          type: boolean
        company_id:
          type: string
          format: uuid
        photo_id:
          type: string
          format: uuid
          nullable: true
        language:
          enum:
          - en
          - es
          type: string
      required:
      - active
      - company_id
      - email
      - employee_number
      - id
      - is_subcontractor
      - language
      - mobile
      - name
      - photo_id
      - role
      - subcontractor_company
    PublishWeekRequest:
      type: object
      properties:
        site_id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
        start_date:
          type: string
          format: date
      required:
      - start_date
    PublishWeekResult:
      type: object
      properties:
        published_count:
          type: integer
      required:
      - published_count
    RefusedClockEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - in
          - out
          type: string
        user_id:
          type: string
          format: uuid
        time_entry_id:
          type: string
          format: uuid
          nullable: true
        in_event_id:
          type: string
          format: uuid
          nullable: true
        site_id:
          type: string
          format: uuid
        shift_id:
          type: string
          format: uuid
          nullable: true
        job_id:
          type: string
          format: uuid
          nullable: true
        task_id:
          type: string
          format: uuid
          nullable: true
        photo_id:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        device_time:
          type: string
          format: date-time
        received_at:
          type: string
          format: date-time
        reported_end:
          type: string
          format: date-time
          nullable: true
        edit_reason:
          type: string
        note:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        accuracy_m:
          type: number
          format: double
          nullable: true
        is_mocked:
          type: boolean
        geofence:
          allOf:
          - $ref: '#/components/schemas/Geofence'
        distance_m:
          type: number
          format: double
          nullable: true
        inside_fence:
          type: boolean
          nullable: true
        form_version_id:
          type: string
          format: uuid
          nullable: true
        form_answers:
          type: array
          items:
            $ref: '#/components/schemas/FormAnswer'
        flags:
          type: array
          items:
            enum:
            - outside_fence
            - no_location
            - mock_location
            - late_sync
            - clock_skew
            - left_site
            - tracking_gap
            - missing_clock_out
            - long_break
            - edited
            - event_conflict
            type: string
        flag_details:
          type: array
          items:
            $ref: '#/components/schemas/FlagDetail'
        user_name:
          type: string
        site_name:
          type: string
        refusal_code:
          enum:
          - already_clocked_in
          - entry_overlap
          - clock_in_refused
          type: string
        out_events:
          type: array
          items:
            $ref: '#/components/schemas/ClockEvent'
      required:
      - accuracy_m
      - at
      - device_time
      - distance_m
      - edit_reason
      - flag_details
      - flags
      - form_answers
      - form_version_id
      - geofence
      - id
      - in_event_id
      - inside_fence
      - is_mocked
      - job_id
      - lat
      - lng
      - note
      - out_events
      - photo_id
      - received_at
      - refusal_code
      - reported_end
      - shift_id
      - site_id
      - site_name
      - task_id
      - time_entry_id
      - type
      - user_id
      - user_name
    RemindResult:
      type: object
      properties:
        reminded_count:
          type: integer
      required:
      - reminded_count
    Reminder:
      type: object
      properties:
        reminder_key:
          type: string
        kind:
          enum:
          - task
          - shift
          - clock_out
          type: string
        at:
          type: string
          format: date-time
        title:
          type: string
        body:
          type: string
        deep_link:
          type: string
        task_item_ids:
          type: array
          items:
            type: string
            format: uuid
        shift_id:
          type: string
          format: uuid
          nullable: true
        shift_end:
          type: string
          format: date-time
          nullable: true
      required:
      - at
      - body
      - deep_link
      - kind
      - reminder_key
      - shift_end
      - shift_id
      - task_item_ids
      - title
    ReminderList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Reminder'
        next:
          type: string
          format: uri
          nullable: true
          description: 'Always null: the list is one page.'
      required:
      - next
      - results
    ReminderResult:
      type: object
      properties:
        reminded_count:
          type: integer
      required:
      - reminded_count
    Session:
      type: object
      properties:
        token:
          type: string
        company_name:
          type: string
        role:
          enum:
          - admin
          - employee
          type: string
        user:
          $ref: '#/components/schemas/Profile'
        company:
          $ref: '#/components/schemas/Company'
      required:
      - company
      - company_name
      - role
      - token
      - user
    Shift:
      type: object
      description: One employee's scheduled time at one site.
      properties:
        id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
        user_name:
          type: string
        site_id:
          type: string
          format: uuid
        site_name:
          type: string
        job_id:
          type: string
          format: uuid
          nullable: true
        job_name:
          type: string
          nullable: true
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        status:
          enum:
          - draft
          - published
          - cancelled
          type: string
        reminder_min:
          type: integer
          maximum: 1440
          minimum: 0
          nullable: true
          description: Minutes before the start; null sends no reminder.
        note:
          type: string
          maxLength: 1000
        is_on_leave:
          type: boolean
          description: Whether the shift overlaps the employee's approved leave.
      required:
      - end
      - id
      - is_on_leave
      - job_id
      - job_name
      - note
      - reminder_min
      - site_id
      - site_name
      - start
      - status
      - user_id
      - user_name
    ShiftBatchRequest:
      type: object
      description: One shift for each user on each date, with times in the company's
        time zone.
      properties:
        user_ids:
          type: array
          items:
            type: string
            format: uuid
        dates:
          type: array
          items:
            type: string
            format: date
          maxItems: 62
        start_time:
          type: string
          format: time-local
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        end_time:
          type: string
          format: time-local
          description: On the next day unless it is after start_time.
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        site_id:
          type: string
          format: uuid
        job_id:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - draft
          - published
          - cancelled
          type: string
        reminder_min:
          type: integer
          maximum: 1440
          minimum: 0
          nullable: true
          description: Minutes before the start; null sends no reminder.
        note:
          type: string
          maxLength: 1000
      required:
      - dates
      - end_time
      - site_id
      - start_time
      - user_ids
    ShiftRequest:
      type: object
      description: One employee's scheduled time at one site.
      properties:
        user_id:
          type: string
          format: uuid
        site_id:
          type: string
          format: uuid
        job_id:
          type: string
          format: uuid
          nullable: true
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        status:
          enum:
          - draft
          - published
          - cancelled
          type: string
        reminder_min:
          type: integer
          maximum: 1440
          minimum: 0
          nullable: true
          description: Minutes before the start; null sends no reminder.
        note:
          type: string
          maxLength: 1000
      required:
      - end
      - site_id
      - start
      - user_id
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - email
      - password
    SignOff:
      type: object
      description: One person on a sign-off sheet; the nullable fields are null until
        they acknowledge.
      properties:
        user_id:
          type: string
          format: uuid
        user_name:
          type: string
        at:
          type: string
          format: date-time
          nullable: true
        post_revision:
          type: integer
          nullable: true
        signature_id:
          type: string
          format: uuid
          nullable: true
        collected_by_name:
          type: string
          nullable: true
      required:
      - at
      - collected_by_name
      - post_revision
      - signature_id
      - user_id
      - user_name
    Site:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radius_m:
          type: integer
          maximum: 2000
          minimum: 25
        form_id:
          type: string
          format: uuid
          nullable: true
        manager_ids:
          type: array
          items:
            type: string
            format: uuid
        active:
          type: boolean
      required:
      - active
      - form_id
      - id
      - lat
      - lng
      - manager_ids
      - name
      - radius_m
    SiteDocument:
      type: object
      properties:
        id:
          type: string
          format: uuid
        site_id:
          type: string
          format: uuid
        site_name:
          type: string
        title:
          type: string
          maxLength: 200
        file_id:
          type: string
          format: uuid
        file_name:
          type: string
        content_type:
          type: string
        size_bytes:
          type: integer
        created_at:
          type: string
          format: date-time
      required:
      - content_type
      - created_at
      - file_id
      - file_name
      - id
      - site_id
      - site_name
      - size_bytes
      - title
    SiteDocumentRequest:
      type: object
      properties:
        site_id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        file_id:
          type: string
          format: uuid
      required:
      - file_id
      - site_id
      - title
    SiteRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radius_m:
          type: integer
          maximum: 2000
          minimum: 25
        form_id:
          type: string
          format: uuid
          nullable: true
        manager_ids:
          type: array
          items:
            type: string
            format: uuid
        active:
          type: boolean
      required:
      - lat
      - lng
      - name
      - radius_m
    SkippedEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        detail:
          type: string
      required:
      - code
      - detail
      - id
    SkippedShift:
      type: object
      description: A copy that was not created; `start` and `end` are in the target
        week.
      properties:
        user_id:
          type: string
          format: uuid
        user_name:
          type: string
        site_name:
          type: string
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        reason:
          enum:
          - overlap
          - inactive_employee
          - archived_site
          - invalid_duration
          type: string
      required:
      - end
      - reason
      - site_name
      - start
      - user_id
      - user_name
    SystemStatus:
      type: object
      properties:
        worker_running:
          type: boolean
        worker_last_seen_at:
          type: string
          format: date-time
          nullable: true
        email_configured:
          type: boolean
        sms_configured:
          type: boolean
        failing_email_count:
          type: integer
        failing_sms_count:
          type: integer
      required:
      - email_configured
      - failing_email_count
      - failing_sms_count
      - sms_configured
      - worker_last_seen_at
      - worker_running
    TaskAllocation:
      type: object
      properties:
        paid_minutes:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        job_id:
          type: string
          format: uuid
          nullable: true
        job_name:
          type: string
          nullable: true
        task_id:
          type: string
          format: uuid
          nullable: true
        task_name:
          type: string
          nullable: true
      required:
      - job_id
      - job_name
      - paid_minutes
      - task_id
      - task_name
    TaskAssignee:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        active:
          type: boolean
      required:
      - active
      - id
      - name
    TaskAssigneeRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        active:
          type: boolean
      required:
      - name
    TaskAssignment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        checklist:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistDefinition'
          maxItems: 200
        reminder_time:
          type: string
          format: time-local
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        repeat_weekdays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Monday. Empty for a one-off task.
          maxItems: 7
        due_on:
          type: string
          format: date
          description: The due date, or the first date of a repeating task.
        end_date:
          type: string
          format: date
          nullable: true
        assignee_ids:
          type: array
          items:
            type: string
            format: uuid
        assignees:
          type: array
          items:
            $ref: '#/components/schemas/TaskAssignee'
        site_id:
          type: string
          format: uuid
          nullable: true
        site_name:
          type: string
          nullable: true
        stopped_at:
          type: string
          format: date-time
          nullable: true
      required:
      - assignee_ids
      - assignees
      - checklist
      - description
      - due_on
      - end_date
      - id
      - reminder_time
      - repeat_weekdays
      - site_id
      - site_name
      - stopped_at
      - title
    TaskAssignmentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        checklist:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistDefinitionRequest'
          maxItems: 200
        reminder_time:
          type: string
          format: time-local
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        repeat_weekdays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Monday. Empty for a one-off task.
          maxItems: 7
        due_on:
          type: string
          format: date
          description: The due date, or the first date of a repeating task.
        end_date:
          type: string
          format: date
          nullable: true
        assignee_ids:
          type: array
          items:
            type: string
            format: uuid
        site_id:
          type: string
          format: uuid
          nullable: true
      required:
      - due_on
      - title
    TaskBoard:
      type: object
      properties:
        date:
          type: string
          format: date
        counts:
          $ref: '#/components/schemas/TaskCounts'
        overdue_items:
          type: array
          items:
            $ref: '#/components/schemas/TaskItemSummary'
          description: The most recent few; counts.overdue is the total.
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/TaskBoardAssignment'
      required:
      - assignments
      - counts
      - date
      - overdue_items
    TaskBoardAssignment:
      type: object
      properties:
        assignee_count:
          type: integer
        finished_count:
          type: integer
        assignment_id:
          type: string
          format: uuid
        title:
          type: string
        is_repeating:
          type: boolean
        site_name:
          type: string
          nullable: true
      required:
      - assignee_count
      - assignment_id
      - finished_count
      - is_repeating
      - site_name
      - title
    TaskCompletion:
      type: object
      properties:
        days:
          type: array
          items:
            $ref: '#/components/schemas/TaskCompletionDay'
      required:
      - days
    TaskCompletionDay:
      type: object
      properties:
        assignee_count:
          type: integer
        finished_count:
          type: integer
        due_on:
          type: string
          format: date
      required:
      - assignee_count
      - due_on
      - finished_count
    TaskCounts:
      type: object
      properties:
        done:
          type: integer
        todo:
          type: integer
        overdue:
          type: integer
        missed:
          type: integer
      required:
      - done
      - missed
      - overdue
      - todo
    TaskItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        assignment_id:
          type: string
          format: uuid
        assignee_id:
          type: string
          format: uuid
        assignee_name:
          type: string
        title:
          type: string
          maxLength: 200
        due_on:
          type: string
          format: date
        site_id:
          type: string
          format: uuid
          nullable: true
        site_name:
          type: string
          nullable: true
        is_repeating:
          type: boolean
        is_cancelled:
          type: boolean
        status:
          enum:
          - todo
          - done
          type: string
        item_count:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        done_count:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        completed_at:
          type: string
          format: date-time
          nullable: true
        description:
          type: string
          maxLength: 2000
        assigned_by_name:
          type: string
        reminder_time:
          type: string
          format: time-local
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        repeat_weekdays:
          type: array
          items:
            type: integer
        checklist:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItem'
        replaced_checklist:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItem'
      required:
      - assigned_by_name
      - assignee_id
      - assignee_name
      - assignment_id
      - checklist
      - completed_at
      - description
      - done_count
      - due_on
      - id
      - is_cancelled
      - is_repeating
      - item_count
      - reminder_time
      - repeat_weekdays
      - replaced_checklist
      - site_id
      - site_name
      - status
      - title
    TaskItemSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        assignment_id:
          type: string
          format: uuid
        assignee_id:
          type: string
          format: uuid
        assignee_name:
          type: string
        title:
          type: string
          maxLength: 200
        due_on:
          type: string
          format: date
        site_id:
          type: string
          format: uuid
          nullable: true
        site_name:
          type: string
          nullable: true
        is_repeating:
          type: boolean
        is_cancelled:
          type: boolean
        status:
          enum:
          - todo
          - done
          type: string
        item_count:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        done_count:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
        completed_at:
          type: string
          format: date-time
          nullable: true
      required:
      - assignee_id
      - assignee_name
      - assignment_id
      - completed_at
      - done_count
      - due_on
      - id
      - is_cancelled
      - is_repeating
      - item_count
      - site_id
      - site_name
      - status
      - title
    TaskTemplate:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        checklist:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistDefinition'
          maxItems: 200
        reminder_time:
          type: string
          format: time-local
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        repeat_weekdays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Monday. Empty for a one-off task.
          maxItems: 7
      required:
      - checklist
      - description
      - id
      - reminder_time
      - repeat_weekdays
      - title
    TaskTemplateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 2000
        checklist:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistDefinitionRequest'
          maxItems: 200
        reminder_time:
          type: string
          format: time-local
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9](\.[0-9]{1,6})?)?$
        repeat_weekdays:
          type: array
          items:
            type: integer
            maximum: 6
            minimum: 0
          description: 0 is Monday. Empty for a one-off task.
          maxItems: 7
      required:
      - title
    TaskTotal:
      type: object
      properties:
        site_id:
          type: string
          format: uuid
        site_name:
          type: string
        job_id:
          type: string
          format: uuid
          nullable: true
        job_name:
          type: string
          nullable: true
        task_id:
          type: string
          format: uuid
          nullable: true
        task_name:
          type: string
          nullable: true
        paid_minutes:
          type: integer
      required:
      - job_id
      - job_name
      - paid_minutes
      - site_id
      - site_name
      - task_id
      - task_name
    TimeEntry:
      type: object
      description: While an entry is open, its minutes are 0 and it has no task_totals.
      properties:
        id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
        user_name:
          type: string
        site_id:
          type: string
          format: uuid
        site_name:
          type: string
        shift_id:
          type: string
          format: uuid
          nullable: true
        job_id:
          type: string
          format: uuid
          nullable: true
        job_name:
          type: string
          nullable: true
        task_id:
          type: string
          format: uuid
          nullable: true
        task_name:
          type: string
          nullable: true
        in_event_id:
          type: string
          format: uuid
          nullable: true
        out_event_id:
          type: string
          format: uuid
          nullable: true
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
          nullable: true
        work_date:
          type: string
          format: date
        status:
          enum:
          - open
          - submitted
          - approved
          - rejected
          type: string
        minutes:
          type: integer
        break_minutes:
          type: integer
        paid_minutes:
          type: integer
        flags:
          type: array
          items:
            enum:
            - outside_fence
            - no_location
            - mock_location
            - late_sync
            - clock_skew
            - left_site
            - tracking_gap
            - missing_clock_out
            - long_break
            - edited
            - event_conflict
            type: string
        flag_details:
          type: array
          items:
            $ref: '#/components/schemas/FlagDetail'
        edited_by_id:
          type: string
          format: uuid
          nullable: true
        edit_reason:
          type: string
        review_comment:
          type: string
        updated_at:
          type: string
          format: date-time
        activity_events:
          type: array
          items:
            $ref: '#/components/schemas/EntryActivityEvent'
        task_totals:
          type: array
          items:
            $ref: '#/components/schemas/TaskAllocation'
      required:
      - activity_events
      - break_minutes
      - edit_reason
      - edited_by_id
      - end
      - flag_details
      - flags
      - id
      - in_event_id
      - job_id
      - job_name
      - minutes
      - out_event_id
      - paid_minutes
      - review_comment
      - shift_id
      - site_id
      - site_name
      - start
      - status
      - task_id
      - task_name
      - task_totals
      - updated_at
      - user_id
      - user_name
      - work_date
    TimeEntryDetail:
      type: object
      description: While an entry is open, its minutes are 0 and it has no task_totals.
      properties:
        id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
        user_name:
          type: string
        site_id:
          type: string
          format: uuid
        site_name:
          type: string
        shift_id:
          type: string
          format: uuid
          nullable: true
        job_id:
          type: string
          format: uuid
          nullable: true
        job_name:
          type: string
          nullable: true
        task_id:
          type: string
          format: uuid
          nullable: true
        task_name:
          type: string
          nullable: true
        in_event_id:
          type: string
          format: uuid
          nullable: true
        out_event_id:
          type: string
          format: uuid
          nullable: true
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
          nullable: true
        work_date:
          type: string
          format: date
        status:
          enum:
          - open
          - submitted
          - approved
          - rejected
          type: string
        minutes:
          type: integer
        break_minutes:
          type: integer
        paid_minutes:
          type: integer
        flags:
          type: array
          items:
            enum:
            - outside_fence
            - no_location
            - mock_location
            - late_sync
            - clock_skew
            - left_site
            - tracking_gap
            - missing_clock_out
            - long_break
            - edited
            - event_conflict
            type: string
        flag_details:
          type: array
          items:
            $ref: '#/components/schemas/FlagDetail'
        edited_by_id:
          type: string
          format: uuid
          nullable: true
        edit_reason:
          type: string
        review_comment:
          type: string
        updated_at:
          type: string
          format: date-time
        activity_events:
          type: array
          items:
            $ref: '#/components/schemas/EntryActivityEvent'
        task_totals:
          type: array
          items:
            $ref: '#/components/schemas/TaskAllocation'
        evidence:
          allOf:
          - $ref: '#/components/schemas/EntryEvidence'
      required:
      - activity_events
      - break_minutes
      - edit_reason
      - edited_by_id
      - end
      - evidence
      - flag_details
      - flags
      - id
      - in_event_id
      - job_id
      - job_name
      - minutes
      - out_event_id
      - paid_minutes
      - review_comment
      - shift_id
      - site_id
      - site_name
      - start
      - status
      - task_id
      - task_name
      - task_totals
      - updated_at
      - user_id
      - user_name
      - work_date
    TimeEntryRevision:
      type: object
      properties:
        id:
          type: string
          format: uuid
        action:
          enum:
          - added
          - clocked_out
          - closed
          - edited
          - approved
          - rejected
          - reopened
          type: string
        author_id:
          type: string
          format: uuid
        author_name:
          type: string
        created_at:
          type: string
          format: date-time
        reason:
          type: string
        old_values:
          allOf:
          - $ref: '#/components/schemas/EntryValues'
          nullable: true
        new_values:
          allOf:
          - $ref: '#/components/schemas/EntryValues'
      required:
      - action
      - author_id
      - author_name
      - created_at
      - id
      - new_values
      - old_values
      - reason
    TimeEntrySummary:
      type: object
      properties:
        paid_minutes:
          type: integer
          description: Of submitted and approved entries.
        approved_minutes:
          type: integer
        submitted_minutes:
          type: integer
        unflagged_minutes:
          type: integer
          description: Of submitted entries with no flag.
        entry_count:
          type: integer
        open_count:
          type: integer
        submitted_count:
          type: integer
        approved_count:
          type: integer
        rejected_count:
          type: integer
        flagged_count:
          type: integer
          description: Submitted entries with a flag.
        unflagged_count:
          type: integer
          description: Submitted entries with no flag.
        daily_totals:
          type: array
          items:
            $ref: '#/components/schemas/DailyTotal'
        employee_totals:
          type: array
          items:
            $ref: '#/components/schemas/EmployeeTotal'
        task_totals:
          type: array
          items:
            $ref: '#/components/schemas/TaskTotal'
      required:
      - approved_count
      - approved_minutes
      - daily_totals
      - employee_totals
      - entry_count
      - flagged_count
      - open_count
      - paid_minutes
      - rejected_count
      - submitted_count
      - submitted_minutes
      - task_totals
      - unflagged_count
      - unflagged_minutes
    TimezoneList:
      type: object
      properties:
        names:
          type: array
          items:
            type: string
      required:
      - names
    Token:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    UnreadAlertCount:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
    ErrorResponse:
      type: object
      required:
      - type
      - errors
      properties:
        type:
          type: string
          enum:
          - validation_error
          - client_error
          - server_error
        errors:
          type: array
          items:
            type: object
            required:
            - code
            - detail
            - attr
            properties:
              code:
                type: string
              detail:
                type: string
              attr:
                type: string
                nullable: true
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: The request was refused.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
