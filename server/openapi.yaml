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
