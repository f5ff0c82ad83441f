openapi: 3.0.3
info:
  title: Shiftpin API
  version: 1.0.0
paths:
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
components:
  schemas:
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
      required:
      - always_send_shift_reminders
      - first_weekday
      - id
      - late_grace_min
      - name
      - timezone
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
