import { baseApi as api } from './baseApi'
export const addTagTypes = [
    'acknowledgements',
    'activity-events',
    'alerts',
    'auth',
    'checklist-events',
    'clock-events',
    'combined-reports',
    'company',
    'daily-reports',
    'dashboard',
    'devices',
    'employees',
    'forms',
    'health',
    'incidents',
    'job-tasks',
    'jobs',
    'leave-requests',
    'licences',
    'location-samples',
    'me',
    'media',
    'posts',
    'refused-clock-events',
    'reminders',
    'shifts',
    'site-documents',
    'sites',
    'system-status',
    'task-assignments',
    'task-item-summaries',
    'task-items',
    'task-templates',
    'time-entries',
    'timezones',
] as const
const injectedRtkApi = api
    .enhanceEndpoints({
        addTagTypes,
    })
    .injectEndpoints({
        endpoints: (build) => ({
            listAcknowledgements: build.query<
                ListAcknowledgementsApiResponse,
                ListAcknowledgementsApiArg
            >({
                query: (queryArg) => ({
                    url: `/acknowledgements`,
                    params: {
                        cursor: queryArg.cursor,
                        page_size: queryArg.pageSize,
                        post_id: queryArg.postId,
                        user_id: queryArg.userId,
                    },
                }),
                providesTags: ['acknowledgements'],
            }),
            createAcknowledgement: build.mutation<
                CreateAcknowledgementApiResponse,
                CreateAcknowledgementApiArg
            >({
                query: (queryArg) => ({
                    url: `/acknowledgements`,
                    method: 'POST',
                    body: queryArg.acknowledgementRequest,
                }),
                invalidatesTags: ['acknowledgements'],
            }),
            createActivityEvent: build.mutation<
                CreateActivityEventApiResponse,
                CreateActivityEventApiArg
            >({
                query: (queryArg) => ({
                    url: `/activity-events`,
                    method: 'POST',
                    body: queryArg.activityEventRequest,
                }),
                invalidatesTags: ['activity-events'],
            }),
            listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
                query: (queryArg) => ({
                    url: `/alerts`,
                    params: {
                        cursor: queryArg.cursor,
                        end_date: queryArg.endDate,
                        kind: queryArg.kind,
                        page_size: queryArg.pageSize,
                        read: queryArg.read,
                        site_id: queryArg.siteId,
                        start_date: queryArg.startDate,
                        user_id: queryArg.userId,
                    },
                }),
                providesTags: ['alerts'],
            }),
            markAlertRead: build.mutation<
                MarkAlertReadApiResponse,
                MarkAlertReadApiArg
            >({
                query: (queryArg) => ({
                    url: `/alerts/${queryArg.id}/read`,
                    method: 'POST',
                }),
                invalidatesTags: ['alerts'],
            }),
            markAllAlertsRead: build.mutation<
                MarkAllAlertsReadApiResponse,
                MarkAllAlertsReadApiArg
            >({
                query: () => ({ url: `/alerts/read-all`, method: 'POST' }),
                invalidatesTags: ['alerts'],
            }),
            getUnreadAlertCount: build.query<
                GetUnreadAlertCountApiResponse,
                GetUnreadAlertCountApiArg
            >({
                query: () => ({ url: `/alerts/unread-count` }),
                providesTags: ['alerts'],
            }),
            signIn: build.mutation<SignInApiResponse, SignInApiArg>({
                query: (queryArg) => ({
                    url: `/auth/login`,
                    method: 'POST',
                    body: queryArg.signInRequest,
                }),
                invalidatesTags: ['auth'],
            }),
            signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
                query: () => ({ url: `/auth/logout`, method: 'POST' }),
                invalidatesTags: ['auth'],
            }),
            changePassword: build.mutation<
                ChangePasswordApiResponse,
                ChangePasswordApiArg
            >({
                query: (queryArg) => ({
                    url: `/auth/password-change`,
                    method: 'POST',
                    body: queryArg.passwordChangeRequest,
                }),
                invalidatesTags: ['auth'],
            }),
            requestPasswordReset: build.mutation<
                RequestPasswordResetApiResponse,
                RequestPasswordResetApiArg
            >({
                query: (queryArg) => ({
                    url: `/auth/password-reset`,
                    method: 'POST',
                    body: queryArg.passwordResetRequest,
                }),
                invalidatesTags: ['auth'],
            }),
            confirmPasswordReset: build.mutation<
                ConfirmPasswordResetApiResponse,
                ConfirmPasswordResetApiArg
            >({
                query: (queryArg) => ({
                    url: `/auth/password-reset/confirm`,
                    method: 'POST',
                    body: queryArg.passwordResetConfirmationRequest,
                }),
                invalidatesTags: ['auth'],
            }),
            listChecklistEvents: build.query<
                ListChecklistEventsApiResponse,
                ListChecklistEventsApiArg
            >({
                query: (queryArg) => ({
                    url: `/checklist-events`,
                    params: {
                        checklist_item_id: queryArg.checklistItemId,
                        cursor: queryArg.cursor,
                        page_size: queryArg.pageSize,
                    },
                }),
                providesTags: ['checklist-events'],
            }),
            createChecklistEvent: build.mutation<
                CreateChecklistEventApiResponse,
                CreateChecklistEventApiArg
            >({
                query: (queryArg) => ({
                    url: `/checklist-events`,
                    method: 'POST',
                    body: queryArg.checklistEventRequest,
                }),
                invalidatesTags: ['checklist-events'],
            }),
            createClockEvent: build.mutation<
                CreateClockEventApiResponse,
                CreateClockEventApiArg
            >({
                query: (queryArg) => ({
                    url: `/clock-events`,
                    method: 'POST',
                    body: queryArg.clockEventRequest,
                }),
                invalidatesTags: ['clock-events'],
            }),
            getClockEvent: build.query<
                GetClockEventApiResponse,
                GetClockEventApiArg
            >({
                query: (queryArg) => ({ url: `/clock-events/${queryArg.id}` }),
                providesTags: ['clock-events'],
            }),
            listCombinedReports: build.query<
                ListCombinedReportsApiResponse,
                ListCombinedReportsApiArg
            >({
                query: (queryArg) => ({
                    url: `/combined-reports`,
                    params: {
                        cursor: queryArg.cursor,
                        end_date: queryArg.endDate,
                        page_size: queryArg.pageSize,
                        site_id: queryArg.siteId,
                        start_date: queryArg.startDate,
                    },
                }),
                providesTags: ['combined-reports'],
            }),
            createCombinedReport: build.mutation<
                CreateCombinedReportApiResponse,
                CreateCombinedReportApiArg
            >({
                query: (queryArg) => ({
                    url: `/combined-reports`,
                    method: 'POST',
                    body: queryArg.combinedReportRequest,
                }),
                invalidatesTags: ['combined-reports'],
            }),
            getCombinedReport: build.query<
                GetCombinedReportApiResponse,
                GetCombinedReportApiArg
            >({
                query: (queryArg) => ({
                    url: `/combined-reports/${queryArg.id}`,
                }),
                providesTags: ['combined-reports'],
            }),
            updateCombinedReport: build.mutation<
                UpdateCombinedReportApiResponse,
                UpdateCombinedReportApiArg
            >({
                query: (queryArg) => ({
                    url: `/combined-reports/${queryArg.id}`,
                    method: 'PATCH',
                    body: queryArg.patchedCombinedReportPdfRequest,
                }),
                invalidatesTags: ['combined-reports'],
            }),
            getCompany: build.query<GetCompanyApiResponse, GetCompanyApiArg>({
                query: () => ({ url: `/company` }),
                providesTags: ['company'],
            }),
            updateCompany: build.mutation<
                UpdateCompanyApiResponse,
                UpdateCompanyApiArg
            >({
                query: (queryArg) => ({
                    url: `/company`,
                    method: 'PATCH',
                    body: queryArg.patchedCompanyRequest,
                }),
                invalidatesTags: ['company'],
            }),
            listDailyReports: build.query<
                ListDailyReportsApiResponse,
                ListDailyReportsApiArg
            >({
                query: (queryArg) => ({
                    url: `/daily-reports`,
                    params: {
                        author_id: queryArg.authorId,
                        cursor: queryArg.cursor,
                        end_date: queryArg.endDate,
                        page_size: queryArg.pageSize,
                        site_id: queryArg.siteId,
                        start_date: queryArg.startDate,
                    },
                }),
                providesTags: ['daily-reports'],
            }),
            createDailyReport: build.mutation<
                CreateDailyReportApiResponse,
                CreateDailyReportApiArg
            >({
                query: (queryArg) => ({
                    url: `/daily-reports`,
                    method: 'POST',
                    body: queryArg.dailyReportRequest,
                }),
                invalidatesTags: ['daily-reports'],
            }),
            getDailyReport: build.query<
                GetDailyReportApiResponse,
                GetDailyReportApiArg
            >({
                query: (queryArg) => ({ url: `/daily-reports/${queryArg.id}` }),
                providesTags: ['daily-reports'],
            }),
            getCombineStatus: build.query<
                GetCombineStatusApiResponse,
                GetCombineStatusApiArg
            >({
                query: (queryArg) => ({
                    url: `/daily-reports/combine-status`,
                    params: {
                        date: queryArg.date,
                        site_id: queryArg.siteId,
                    },
                }),
                providesTags: ['daily-reports'],
            }),
            getDashboard: build.query<
                GetDashboardApiResponse,
                GetDashboardApiArg
            >({
                query: (queryArg) => ({
                    url: `/dashboard`,
                    params: {
                        date: queryArg.date,
                        site_id: queryArg.siteId,
                    },
                }),
                providesTags: ['dashboard'],
            }),
            registerDevice: build.mutation<
                RegisterDeviceApiResponse,
                RegisterDeviceApiArg
            >({
                query: (queryArg) => ({
                    url: `/devices`,
                    method: 'POST',
                    body: queryArg.deviceRequest,
                }),
                invalidatesTags: ['devices'],
            }),
            unregisterDevice: build.mutation<
                UnregisterDeviceApiResponse,
                UnregisterDeviceApiArg
            >({
                query: (queryArg) => ({
                    url: `/devices/unregister`,
                    method: 'POST',
                    body: queryArg.deviceTokenRequest,
                }),
                invalidatesTags: ['devices'],
            }),
            listEmployees: build.query<
                ListEmployeesApiResponse,
                ListEmployeesApiArg
            >({
                query: (queryArg) => ({
                    url: `/employees`,
                    params: {
                        active: queryArg.active,
                        cursor: queryArg.cursor,
                        is_subcontractor: queryArg.isSubcontractor,
                        page_size: queryArg.pageSize,
                        role: queryArg.role,
                        search: queryArg.search,
                    },
                }),
                providesTags: ['employees'],
            }),
            createEmployee: build.mutation<
                CreateEmployeeApiResponse,
                CreateEmployeeApiArg
            >({
                query: (queryArg) => ({
                    url: `/employees`,
                    method: 'POST',
                    body: queryArg.employeeRequest,
                }),
                invalidatesTags: ['employees'],
            }),
            getEmployee: build.query<GetEmployeeApiResponse, GetEmployeeApiArg>(
                {
                    query: (queryArg) => ({ url: `/employees/${queryArg.id}` }),
                    providesTags: ['employees'],
                },
            ),
            updateEmployee: build.mutation<
                UpdateEmployeeApiResponse,
                UpdateEmployeeApiArg
            >({
                query: (queryArg) => ({
                    url: `/employees/${queryArg.id}`,
                    method: 'PATCH',
                    body: queryArg.patchedEmployeeRequest,
                }),
                invalidatesTags: ['employees'],
            }),
            getDeactivationPreview: build.query<
                GetDeactivationPreviewApiResponse,
                GetDeactivationPreviewApiArg
            >({
                query: (queryArg) => ({
                    url: `/employees/${queryArg.id}/deactivation-preview`,
                }),
                providesTags: ['employees'],
            }),
            importEmployees: build.mutation<
                ImportEmployeesApiResponse,
                ImportEmployeesApiArg
            >({
                query: (queryArg) => ({
                    url: `/employees/import`,
                    method: 'POST',
                    body: queryArg.employeeImportRequest,
                }),
                invalidatesTags: ['employees'],
            }),
            listForms: build.query<ListFormsApiResponse, ListFormsApiArg>({
                query: (queryArg) => ({
                    url: `/forms`,
                    params: {
                        active: queryArg.active,
                        cursor: queryArg.cursor,
                        page_size: queryArg.pageSize,
                    },
                }),
                providesTags: ['forms'],
            }),
            createForm: build.mutation<CreateFormApiResponse, CreateFormApiArg>(
                {
                    query: (queryArg) => ({
                        url: `/forms`,
                        method: 'POST',
                        body: queryArg.formRequest,
                    }),
                    invalidatesTags: ['forms'],
                },
            ),
            getForm: build.query<GetFormApiResponse, GetFormApiArg>({
                query: (queryArg) => ({ url: `/forms/${queryArg.id}` }),
                providesTags: ['forms'],
            }),
            updateForm: build.mutation<UpdateFormApiResponse, UpdateFormApiArg>(
                {
                    query: (queryArg) => ({
                        url: `/forms/${queryArg.id}`,
                        method: 'PATCH',
                        body: queryArg.patchedFormRequest,
                    }),
                    invalidatesTags: ['forms'],
                },
            ),
            getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
                query: () => ({ url: `/health` }),
                providesTags: ['health'],
            }),
            listIncidents: build.query<
                ListIncidentsApiResponse,
                ListIncidentsApiArg
            >({
                query: (queryArg) => ({
                    url: `/incidents`,
                    params: {
                        cursor: queryArg.cursor,
                        end_date: queryArg.endDate,
                        page_size: queryArg.pageSize,
                        reporter_id: queryArg.reporterId,
                        severity: queryArg.severity,
                        site_id: queryArg.siteId,
                        start_date: queryArg.startDate,
                        status: queryArg.status,
                    },
                }),
                providesTags: ['incidents'],
            }),
            createIncident: build.mutation<
                CreateIncidentApiResponse,
                CreateIncidentApiArg
            >({
                query: (queryArg) => ({
                    url: `/incidents`,
                    method: 'POST',
                    body: queryArg.incidentRequest,
                }),
                invalidatesTags: ['incidents'],
            }),
            getIncident: build.query<GetIncidentApiResponse, GetIncidentApiArg>(
                {
                    query: (queryArg) => ({ url: `/incidents/${queryArg.id}` }),
                    providesTags: ['incidents'],
                },
            ),
            updateIncident: build.mutation<
                UpdateIncidentApiResponse,
                UpdateIncidentApiArg
            >({
                query: (queryArg) => ({
                    url: `/incidents/${queryArg.id}`,
                    method: 'PATCH',
                    body: queryArg.patchedIncidentStatusRequest,
                }),
                invalidatesTags: ['incidents'],
            }),
            listJobTasks: build.query<
                ListJobTasksApiResponse,
                ListJobTasksApiArg
            >({
                query: (queryArg) => ({
                    url: `/job-tasks`,
                    params: {
                        active: queryArg.active,
                        cursor: queryArg.cursor,
                        job_id: queryArg.jobId,
                        page_size: queryArg.pageSize,
                        site_id: queryArg.siteId,
                    },
                }),
                providesTags: ['job-tasks'],
            }),
            createJobTask: build.mutation<
                CreateJobTaskApiResponse,
                CreateJobTaskApiArg
            >({
                query: (queryArg) => ({
                    url: `/job-tasks`,
                    method: 'POST',
                    body: queryArg.jobTaskRequest,
                }),
                invalidatesTags: ['job-tasks'],
            }),
            getJobTask: build.query<GetJobTaskApiResponse, GetJobTaskApiArg>({
                query: (queryArg) => ({ url: `/job-tasks/${queryArg.id}` }),
                providesTags: ['job-tasks'],
            }),
            updateJobTask: build.mutation<
                UpdateJobTaskApiResponse,
                UpdateJobTaskApiArg
            >({
                query: (queryArg) => ({
                    url: `/job-tasks/${queryArg.id}`,
                    method: 'PATCH',
                    body: queryArg.patchedJobTaskRequest,
                }),
                invalidatesTags: ['job-tasks'],
            }),
            listJobs: build.query<ListJobsApiResponse, ListJobsApiArg>({
                query: (queryArg) => ({
                    url: `/jobs`,
                    params: {
                        active: queryArg.active,
                        cursor: queryArg.cursor,
                        page_size: queryArg.pageSize,
                        site_id: queryArg.siteId,
                    },
                }),
                providesTags: ['jobs'],
            }),
            createJob: build.mutation<CreateJobApiResponse, CreateJobApiArg>({
                query: (queryArg) => ({
                    url: `/jobs`,
                    method: 'POST',
                    body: queryArg.jobRequest,
                }),
                invalidatesTags: ['jobs'],
            }),
            getJob: build.query<GetJobApiResponse, GetJobApiArg>({
                query: (queryArg) => ({ url: `/jobs/${queryArg.id}` }),
                providesTags: ['jobs'],
            }),
            updateJob: build.mutation<UpdateJobApiResponse, UpdateJobApiArg>({
                query: (queryArg) => ({
                    url: `/jobs/${queryArg.id}`,
                    method: 'PATCH',
                    body: queryArg.patchedJobRequest,
                }),
                invalidatesTags: ['jobs'],
            }),
            listLeaveRequests: build.query<
                ListLeaveRequestsApiResponse,
                ListLeaveRequestsApiArg
            >({
                query: (queryArg) => ({
                    url: `/leave-requests`,
                    params: {
                        cursor: queryArg.cursor,
                        end_date: queryArg.endDate,
                        page_size: queryArg.pageSize,
                        start_date: queryArg.startDate,
                        status: queryArg.status,
                        user_id: queryArg.userId,
                    },
                }),
                providesTags: ['leave-requests'],
            }),
            createLeaveRequest: build.mutation<
                CreateLeaveRequestApiResponse,
                CreateLeaveRequestApiArg
            >({
                query: (queryArg) => ({
                    url: `/leave-requests`,
                    method: 'POST',
                    body: queryArg.leaveRequestRequest,
                }),
                invalidatesTags: ['leave-requests'],
            }),
            getLeaveRequest: build.query<
                GetLeaveRequestApiResponse,
                GetLeaveRequestApiArg
            >({
                query: (queryArg) => ({
                    url: `/leave-requests/${queryArg.id}`,
                }),
                providesTags: ['leave-requests'],
            }),
            approveLeaveRequest: build.mutation<
                ApproveLeaveRequestApiResponse,
                ApproveLeaveRequestApiArg
            >({
                query: (queryArg) => ({
                    url: `/leave-requests/${queryArg.id}/approve`,
                    method: 'POST',
                    body: queryArg.leaveReviewRequest,
                }),
                invalidatesTags: ['leave-requests'],
            }),
            cancelLeaveRequest: build.mutation<
                CancelLeaveRequestApiResponse,
                CancelLeaveRequestApiArg
            >({
                query: (queryArg) => ({
                    url: `/leave-requests/${queryArg.id}/cancel`,
                    method: 'POST',
                    body: queryArg.leaveReviewRequest,
                }),
                invalidatesTags: ['leave-requests'],
            }),
            declineLeaveRequest: build.mutation<
                DeclineLeaveRequestApiResponse,
                DeclineLeaveRequestApiArg
            >({
                query: (queryArg) => ({
                    url: `/leave-requests/${queryArg.id}/decline`,
                    method: 'POST',
                    body: queryArg.leaveReviewRequest,
                }),
                invalidatesTags: ['leave-requests'],
            }),
            withdrawLeaveRequest: build.mutation<
                WithdrawLeaveRequestApiResponse,
                WithdrawLeaveRequestApiArg
            >({
                query: (queryArg) => ({
                    url: `/leave-requests/${queryArg.id}/withdraw`,
                    method: 'POST',
                }),
                invalidatesTags: ['leave-requests'],
            }),
            listLicences: build.query<
                ListLicencesApiResponse,
                ListLicencesApiArg
            >({
                query: (queryArg) => ({
                    url: `/licences`,
                    params: {
                        cursor: queryArg.cursor,
                        expires_before: queryArg.expiresBefore,
                        page_size: queryArg.pageSize,
                        status: queryArg.status,
                        user_active: queryArg.userActive,
                        user_id: queryArg.userId,
                    },
                }),
                providesTags: ['licences'],
            }),
            createLicence: build.mutation<
                CreateLicenceApiResponse,
                CreateLicenceApiArg
            >({
                query: (queryArg) => ({
                    url: `/licences`,
                    method: 'POST',
                    body: queryArg.licenceRequest,
                }),
                invalidatesTags: ['licences'],
            }),
            getLicence: build.query<GetLicenceApiResponse, GetLicenceApiArg>({
                query: (queryArg) => ({ url: `/licences/${queryArg.id}` }),
                providesTags: ['licences'],
            }),
            updateLicence: build.mutation<
                UpdateLicenceApiResponse,
                UpdateLicenceApiArg
            >({
                query: (queryArg) => ({
                    url: `/licences/${queryArg.id}`,
                    method: 'PATCH',
                    body: queryArg.patchedLicenceRequest,
                }),
                invalidatesTags: ['licences'],
            }),
            deleteLicence: build.mutation<
                DeleteLicenceApiResponse,
                DeleteLicenceApiArg
            >({
                query: (queryArg) => ({
                    url: `/licences/${queryArg.id}`,
                    method: 'DELETE',
                }),
                invalidatesTags: ['licences'],
            }),
            createLocationSamples: build.mutation<
                CreateLocationSamplesApiResponse,
                CreateLocationSamplesApiArg
            >({
                query: (queryArg) => ({
                    url: `/location-samples`,
                    method: 'POST',
                    body: queryArg.locationSampleBatchRequest,
                }),
                invalidatesTags: ['location-samples'],
            }),
            getMe: build.query<GetMeApiResponse, GetMeApiArg>({
                query: () => ({ url: `/me` }),
                providesTags: ['me'],
            }),
            updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
                query: (queryArg) => ({
                    url: `/me`,
                    method: 'PATCH',
                    body: queryArg.patchedProfileRequest,
                }),
                invalidatesTags: ['me'],
            }),
            requestEmailChange: build.mutation<
                RequestEmailChangeApiResponse,
                RequestEmailChangeApiArg
            >({
                query: (queryArg) => ({
                    url: `/me/email-change`,
                    method: 'POST',
                    body: queryArg.emailChangeRequest,
                }),
                invalidatesTags: ['me'],
            }),
            confirmEmailChange: build.mutation<
                ConfirmEmailChangeApiResponse,
                ConfirmEmailChangeApiArg
            >({
                query: (queryArg) => ({
                    url: `/me/email-change/confirm`,
                    method: 'POST',
                    body: queryArg.codeRequest,
                }),
                invalidatesTags: ['me'],
            }),
            requestMobileChange: build.mutation<
                RequestMobileChangeApiResponse,
                RequestMobileChangeApiArg
            >({
                query: (queryArg) => ({
                    url: `/me/mobile-change`,
                    method: 'POST',
                    body: queryArg.mobileChangeRequest,
                }),
                invalidatesTags: ['me'],
            }),
            confirmMobileChange: build.mutation<
                ConfirmMobileChangeApiResponse,
                ConfirmMobileChangeApiArg
            >({
                query: (queryArg) => ({
                    url: `/me/mobile-change/confirm`,
                    method: 'POST',
                    body: queryArg.codeRequest,
                }),
                invalidatesTags: ['me'],
            }),
            uploadMedia: build.mutation<
                UploadMediaApiResponse,
                UploadMediaApiArg
            >({
                query: (queryArg) => ({
                    url: `/media`,
                    method: 'POST',
                    body: queryArg.mediaUploadRequest,
                }),
                invalidatesTags: ['media'],
            }),
            downloadMedia: build.query<
                DownloadMediaApiResponse,
                DownloadMediaApiArg
            >({
                query: (queryArg) => ({ url: `/media/${queryArg.id}` }),
                providesTags: ['media'],
            }),
            listPosts: build.query<ListPostsApiResponse, ListPostsApiArg>({
                query: (queryArg) => ({
                    url: `/posts`,
                    params: {
                        active: queryArg.active,
                        cursor: queryArg.cursor,
                        end_date: queryArg.endDate,
                        kind: queryArg.kind,
                        needs_action: queryArg.needsAction,
                        page_size: queryArg.pageSize,
                        site_id: queryArg.siteId,
                        start_date: queryArg.startDate,
                    },
                }),
                providesTags: ['posts'],
            }),
            createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>(
                {
                    query: (queryArg) => ({
                        url: `/posts`,
                        method: 'POST',
                        body: queryArg.postRequest,
                    }),
                    invalidatesTags: ['posts'],
                },
            ),
            getPost: build.query<GetPostApiResponse, GetPostApiArg>({
                query: (queryArg) => ({ url: `/posts/${queryArg.id}` }),
                providesTags: ['posts'],
            }),
            updatePost: build.mutation<UpdatePostApiResponse, UpdatePostApiArg>(
                {
                    query: (queryArg) => ({
                        url: `/posts/${queryArg.id}`,
                        method: 'PATCH',
                        body: queryArg.patchedPostEditRequest,
                    }),
                    invalidatesTags: ['posts'],
                },
            ),
            deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>(
                {
                    query: (queryArg) => ({
                        url: `/posts/${queryArg.id}`,
                        method: 'DELETE',
                    }),
                    invalidatesTags: ['posts'],
                },
            ),
            remindPostAudience: build.mutation<
                RemindPostAudienceApiResponse,
                RemindPostAudienceApiArg
            >({
                query: (queryArg) => ({
                    url: `/posts/${queryArg.id}/remind`,
                    method: 'POST',
                }),
                invalidatesTags: ['posts'],
            }),
            getSignOffs: build.query<GetSignOffsApiResponse, GetSignOffsApiArg>(
                {
                    query: (queryArg) => ({
                        url: `/posts/${queryArg.id}/sign-offs`,
                        params: {
                            cursor: queryArg.cursor,
                            page_size: queryArg.pageSize,
                        },
                    }),
                    providesTags: ['posts'],
                },
            ),
            listRefusedClockEvents: build.query<
                ListRefusedClockEventsApiResponse,
                ListRefusedClockEventsApiArg
            >({
                query: (queryArg) => ({
                    url: `/refused-clock-events`,
                    params: {
                        cursor: queryArg.cursor,
                        page_size: queryArg.pageSize,
                    },
                }),
                providesTags: ['refused-clock-events'],
            }),
            dismissRefusedClockEvent: build.mutation<
                DismissRefusedClockEventApiResponse,
                DismissRefusedClockEventApiArg
            >({
                query: (queryArg) => ({
                    url: `/refused-clock-events/${queryArg.id}/dismiss`,
                    method: 'POST',
                }),
                invalidatesTags: ['refused-clock-events'],
            }),
            listReminders: build.query<
                ListRemindersApiResponse,
                ListRemindersApiArg
            >({
                query: (queryArg) => ({
                    url: `/reminders`,
                    params: {
                        kind: queryArg.kind,
                    },
                }),
                providesTags: ['reminders'],
            }),
            listShifts: build.query<ListShiftsApiResponse, ListShiftsApiArg>({
                query: (queryArg) => ({
                    url: `/shifts`,
                    params: {
                        active: queryArg.active,
                        cursor: queryArg.cursor,
                        end_date: queryArg.endDate,
                        leave_request_id: queryArg.leaveRequestId,
                        page_size: queryArg.pageSize,
                        site_id: queryArg.siteId,
                        start_date: queryArg.startDate,
                        status: queryArg.status,
                        user_id: queryArg.userId,
                    },
                }),
                providesTags: ['shifts'],
            }),
            createShift: build.mutation<
                CreateShiftApiResponse,
                CreateShiftApiArg
            >({
                query: (queryArg) => ({
                    url: `/shifts`,
                    method: 'POST',
                    body: queryArg.shiftRequest,
                }),
                invalidatesTags: ['shifts'],
            }),
            getShift: build.query<GetShiftApiResponse, GetShiftApiArg>({
                query: (queryArg) => ({ url: `/shifts/${queryArg.id}` }),
                providesTags: ['shifts'],
            }),
            updateShift: build.mutation<
                UpdateShiftApiResponse,
                UpdateShiftApiArg
            >({
                query: (queryArg) => ({
                    url: `/shifts/${queryArg.id}`,
                    method: 'PATCH',
                    body: queryArg.patchedShiftRequest,
                }),
                invalidatesTags: ['shifts'],
            }),
            deleteShift: build.mutation<
                DeleteShiftApiResponse,
                DeleteShiftApiArg
            >({
                query: (queryArg) => ({
                    url: `/shifts/${queryArg.id}`,
                    method: 'DELETE',
                }),
                invalidatesTags: ['shifts'],
            }),
            bulkCreateShifts: build.mutation<
                BulkCreateShiftsApiResponse,
                BulkCreateShiftsApiArg
            >({
                query: (queryArg) => ({
                    url: `/shifts/bulk-create`,
                    method: 'POST',
                    body: queryArg.shiftBatchRequest,
                }),
                invalidatesTags: ['shifts'],
            }),
            copyWeek: build.mutation<CopyWeekApiResponse, CopyWeekApiArg>({
                query: (queryArg) => ({
                    url: `/shifts/copy-week`,
                    method: 'POST',
                    body: queryArg.copyWeekRequest,
                }),
                invalidatesTags: ['shifts'],
            }),
            publishWeek: build.mutation<
                PublishWeekApiResponse,
                PublishWeekApiArg
            >({
                query: (queryArg) => ({
                    url: `/shifts/publish-week`,
                    method: 'POST',
                    body: queryArg.publishWeekRequest,
                }),
                invalidatesTags: ['shifts'],
            }),
            listSiteDocuments: build.query<
                ListSiteDocumentsApiResponse,
                ListSiteDocumentsApiArg
            >({
                query: (queryArg) => ({
                    url: `/site-documents`,
                    params: {
                        cursor: queryArg.cursor,
                        page_size: queryArg.pageSize,
                        site_id: queryArg.siteId,
                    },
                }),
                providesTags: ['site-documents'],
            }),
            createSiteDocument: build.mutation<
                CreateSiteDocumentApiResponse,
                CreateSiteDocumentApiArg
            >({
                query: (queryArg) => ({
                    url: `/site-documents`,
                    method: 'POST',
                    body: queryArg.siteDocumentRequest,
                }),
                invalidatesTags: ['site-documents'],
            }),
            getSiteDocument: build.query<
                GetSiteDocumentApiResponse,
                GetSiteDocumentApiArg
            >({
                query: (queryArg) => ({
                    url: `/site-documents/${queryArg.id}`,
                }),
                providesTags: ['site-documents'],
            }),
            updateSiteDocument: build.mutation<
                UpdateSiteDocumentApiResponse,
                UpdateSiteDocumentApiArg
            >({
                query: (queryArg) => ({
                    url: `/site-documents/${queryArg.id}`,
                    method: 'PATCH',
                    body: queryArg.patchedSiteDocumentRequest,
                }),
                invalidatesTags: ['site-documents'],
            }),
            deleteSiteDocument: build.mutation<
                DeleteSiteDocumentApiResponse,
                DeleteSiteDocumentApiArg
            >({
                query: (queryArg) => ({
                    url: `/site-documents/${queryArg.id}`,
                    method: 'DELETE',
                }),
                invalidatesTags: ['site-documents'],
            }),
            listSites: build.query<ListSitesApiResponse, ListSitesApiArg>({
                query: (queryArg) => ({
                    url: `/sites`,
                    params: {
                        active: queryArg.active,
                        cursor: queryArg.cursor,
                        page_size: queryArg.pageSize,
                    },
                }),
                providesTags: ['sites'],
            }),
            createSite: build.mutation<CreateSiteApiResponse, CreateSiteApiArg>(
                {
                    query: (queryArg) => ({
                        url: `/sites`,
                        method: 'POST',
                        body: queryArg.siteRequest,
                    }),
                    invalidatesTags: ['sites'],
                },
            ),
            getSite: build.query<GetSiteApiResponse, GetSiteApiArg>({
                query: (queryArg) => ({ url: `/sites/${queryArg.id}` }),
                providesTags: ['sites'],
            }),
            updateSite: build.mutation<UpdateSiteApiResponse, UpdateSiteApiArg>(
                {
                    query: (queryArg) => ({
                        url: `/sites/${queryArg.id}`,
                        method: 'PATCH',
                        body: queryArg.patchedSiteRequest,
                    }),
                    invalidatesTags: ['sites'],
                },
            ),
            getSystemStatus: build.query<
                GetSystemStatusApiResponse,
                GetSystemStatusApiArg
            >({
                query: () => ({ url: `/system-status` }),
                providesTags: ['system-status'],
            }),
            listTaskAssignments: build.query<
                ListTaskAssignmentsApiResponse,
                ListTaskAssignmentsApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-assignments`,
                    params: {
                        cursor: queryArg.cursor,
                        page_size: queryArg.pageSize,
                    },
                }),
                providesTags: ['task-assignments'],
            }),
            createTaskAssignment: build.mutation<
                CreateTaskAssignmentApiResponse,
                CreateTaskAssignmentApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-assignments`,
                    method: 'POST',
                    body: queryArg.taskAssignmentRequest,
                }),
                invalidatesTags: ['task-assignments'],
            }),
            getTaskAssignment: build.query<
                GetTaskAssignmentApiResponse,
                GetTaskAssignmentApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-assignments/${queryArg.id}`,
                }),
                providesTags: ['task-assignments'],
            }),
            updateTaskAssignment: build.mutation<
                UpdateTaskAssignmentApiResponse,
                UpdateTaskAssignmentApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-assignments/${queryArg.id}`,
                    method: 'PATCH',
                    body: queryArg.patchedTaskAssignmentRequest,
                }),
                invalidatesTags: ['task-assignments'],
            }),
            remindTaskAssignees: build.mutation<
                RemindTaskAssigneesApiResponse,
                RemindTaskAssigneesApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-assignments/${queryArg.id}/remind`,
                    method: 'POST',
                    body: queryArg.assignmentReminderRequest,
                }),
                invalidatesTags: ['task-assignments'],
            }),
            stopTaskAssignment: build.mutation<
                StopTaskAssignmentApiResponse,
                StopTaskAssignmentApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-assignments/${queryArg.id}/stop`,
                    method: 'POST',
                }),
                invalidatesTags: ['task-assignments'],
            }),
            listTaskItemSummaries: build.query<
                ListTaskItemSummariesApiResponse,
                ListTaskItemSummariesApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-item-summaries`,
                    params: {
                        active_since: queryArg.activeSince,
                        assignee_id: queryArg.assigneeId,
                        assignment_id: queryArg.assignmentId,
                        cursor: queryArg.cursor,
                        end_date: queryArg.endDate,
                        page_size: queryArg.pageSize,
                        site_id: queryArg.siteId,
                        start_date: queryArg.startDate,
                        state: queryArg.state,
                        status: queryArg.status,
                    },
                }),
                providesTags: ['task-item-summaries'],
            }),
            listTaskItems: build.query<
                ListTaskItemsApiResponse,
                ListTaskItemsApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-items`,
                    params: {
                        active_since: queryArg.activeSince,
                        assignee_id: queryArg.assigneeId,
                        assignment_id: queryArg.assignmentId,
                        cursor: queryArg.cursor,
                        end_date: queryArg.endDate,
                        page_size: queryArg.pageSize,
                        site_id: queryArg.siteId,
                        start_date: queryArg.startDate,
                        state: queryArg.state,
                        status: queryArg.status,
                    },
                }),
                providesTags: ['task-items'],
            }),
            getTaskItem: build.query<GetTaskItemApiResponse, GetTaskItemApiArg>(
                {
                    query: (queryArg) => ({
                        url: `/task-items/${queryArg.id}`,
                    }),
                    providesTags: ['task-items'],
                },
            ),
            remindTaskAssignee: build.mutation<
                RemindTaskAssigneeApiResponse,
                RemindTaskAssigneeApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-items/${queryArg.id}/remind`,
                    method: 'POST',
                }),
                invalidatesTags: ['task-items'],
            }),
            getTaskBoard: build.query<
                GetTaskBoardApiResponse,
                GetTaskBoardApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-items/board`,
                    params: {
                        assignee_id: queryArg.assigneeId,
                        date: queryArg.date,
                        site_id: queryArg.siteId,
                    },
                }),
                providesTags: ['task-items'],
            }),
            getTaskCompletion: build.query<
                GetTaskCompletionApiResponse,
                GetTaskCompletionApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-items/completion`,
                    params: {
                        assignment_id: queryArg.assignmentId,
                        end_date: queryArg.endDate,
                    },
                }),
                providesTags: ['task-items'],
            }),
            listTaskTemplates: build.query<
                ListTaskTemplatesApiResponse,
                ListTaskTemplatesApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-templates`,
                    params: {
                        cursor: queryArg.cursor,
                        page_size: queryArg.pageSize,
                    },
                }),
                providesTags: ['task-templates'],
            }),
            createTaskTemplate: build.mutation<
                CreateTaskTemplateApiResponse,
                CreateTaskTemplateApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-templates`,
                    method: 'POST',
                    body: queryArg.taskTemplateRequest,
                }),
                invalidatesTags: ['task-templates'],
            }),
            getTaskTemplate: build.query<
                GetTaskTemplateApiResponse,
                GetTaskTemplateApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-templates/${queryArg.id}`,
                }),
                providesTags: ['task-templates'],
            }),
            updateTaskTemplate: build.mutation<
                UpdateTaskTemplateApiResponse,
                UpdateTaskTemplateApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-templates/${queryArg.id}`,
                    method: 'PATCH',
                    body: queryArg.patchedTaskTemplateRequest,
                }),
                invalidatesTags: ['task-templates'],
            }),
            deleteTaskTemplate: build.mutation<
                DeleteTaskTemplateApiResponse,
                DeleteTaskTemplateApiArg
            >({
                query: (queryArg) => ({
                    url: `/task-templates/${queryArg.id}`,
                    method: 'DELETE',
                }),
                invalidatesTags: ['task-templates'],
            }),
            listTimeEntries: build.query<
                ListTimeEntriesApiResponse,
                ListTimeEntriesApiArg
            >({
                query: (queryArg) => ({
                    url: `/time-entries`,
                    params: {
                        cursor: queryArg.cursor,
                        end_date: queryArg.endDate,
                        flagged: queryArg.flagged,
                        page_size: queryArg.pageSize,
                        site_id: queryArg.siteId,
                        start_date: queryArg.startDate,
                        status: queryArg.status,
                        user_id: queryArg.userId,
                    },
                }),
                providesTags: ['time-entries'],
            }),
            createTimeEntry: build.mutation<
                CreateTimeEntryApiResponse,
                CreateTimeEntryApiArg
            >({
                query: (queryArg) => ({
                    url: `/time-entries`,
                    method: 'POST',
                    body: queryArg.newTimeEntryRequest,
                }),
                invalidatesTags: ['time-entries'],
            }),
            getTimeEntry: build.query<
                GetTimeEntryApiResponse,
                GetTimeEntryApiArg
            >({
                query: (queryArg) => ({ url: `/time-entries/${queryArg.id}` }),
                providesTags: ['time-entries'],
            }),
            updateTimeEntry: build.mutation<
                UpdateTimeEntryApiResponse,
                UpdateTimeEntryApiArg
            >({
                query: (queryArg) => ({
                    url: `/time-entries/${queryArg.id}`,
                    method: 'PATCH',
                    body: queryArg.patchedTimeEntryEditRequest,
                }),
                invalidatesTags: ['time-entries'],
            }),
            approveTimeEntry: build.mutation<
                ApproveTimeEntryApiResponse,
                ApproveTimeEntryApiArg
            >({
                query: (queryArg) => ({
                    url: `/time-entries/${queryArg.id}/approve`,
                    method: 'POST',
                    body: queryArg.expectedVersionRequest,
                }),
                invalidatesTags: ['time-entries'],
            }),
            rejectTimeEntry: build.mutation<
                RejectTimeEntryApiResponse,
                RejectTimeEntryApiArg
            >({
                query: (queryArg) => ({
                    url: `/time-entries/${queryArg.id}/reject`,
                    method: 'POST',
                    body: queryArg.entryRejectionRequest,
                }),
                invalidatesTags: ['time-entries'],
            }),
            reopenTimeEntry: build.mutation<
                ReopenTimeEntryApiResponse,
                ReopenTimeEntryApiArg
            >({
                query: (queryArg) => ({
                    url: `/time-entries/${queryArg.id}/reopen`,
                    method: 'POST',
                    body: queryArg.entryReopeningRequest,
                }),
                invalidatesTags: ['time-entries'],
            }),
            listTimeEntryRevisions: build.query<
                ListTimeEntryRevisionsApiResponse,
                ListTimeEntryRevisionsApiArg
            >({
                query: (queryArg) => ({
                    url: `/time-entries/${queryArg.id}/revisions`,
                    params: {
                        cursor: queryArg.cursor,
                        page_size: queryArg.pageSize,
                    },
                }),
                providesTags: ['time-entries'],
            }),
            approveTimeEntries: build.mutation<
                ApproveTimeEntriesApiResponse,
                ApproveTimeEntriesApiArg
            >({
                query: (queryArg) => ({
                    url: `/time-entries/bulk-approve`,
                    method: 'POST',
                    body: queryArg.bulkApprovalRequest,
                }),
                invalidatesTags: ['time-entries'],
            }),
            exportTimeEntries: build.query<
                ExportTimeEntriesApiResponse,
                ExportTimeEntriesApiArg
            >({
                query: (queryArg) => ({
                    url: `/time-entries/export`,
                    params: {
                        end_date: queryArg.endDate,
                        flagged: queryArg.flagged,
                        group_by: queryArg.groupBy,
                        include_submitted: queryArg.includeSubmitted,
                        site_id: queryArg.siteId,
                        start_date: queryArg.startDate,
                        status: queryArg.status,
                        user_id: queryArg.userId,
                    },
                }),
                providesTags: ['time-entries'],
            }),
            getTimeEntrySummary: build.query<
                GetTimeEntrySummaryApiResponse,
                GetTimeEntrySummaryApiArg
            >({
                query: (queryArg) => ({
                    url: `/time-entries/summary`,
                    params: {
                        end_date: queryArg.endDate,
                        flagged: queryArg.flagged,
                        site_id: queryArg.siteId,
                        start_date: queryArg.startDate,
                        status: queryArg.status,
                        user_id: queryArg.userId,
                    },
                }),
                providesTags: ['time-entries'],
            }),
            listTimezones: build.query<
                ListTimezonesApiResponse,
                ListTimezonesApiArg
            >({
                query: () => ({ url: `/timezones` }),
                providesTags: ['timezones'],
            }),
        }),
        overrideExisting: false,
    })
export { injectedRtkApi as generatedApi }
export type ListAcknowledgementsApiResponse =
    /** status 200  */ PaginatedAcknowledgementList
export type ListAcknowledgementsApiArg = {
    cursor?: string
    pageSize?: number
    postId?: string
    userId?: string
}
export type CreateAcknowledgementApiResponse =
    | /** status 200 The id is already stored. */ Acknowledgement
    | /** status 201  */ Acknowledgement
export type CreateAcknowledgementApiArg = {
    acknowledgementRequest: AcknowledgementRequest
}
export type CreateActivityEventApiResponse =
    | /** status 200 The id is already stored. */ ActivityEvent
    | /** status 201  */ ActivityEvent
export type CreateActivityEventApiArg = {
    activityEventRequest: ActivityEventRequest
}
export type ListAlertsApiResponse = /** status 200  */ PaginatedAlertList
export type ListAlertsApiArg = {
    cursor?: string
    endDate?: string
    kind?: 'left_site' | 'missed_clock' | 'outside_fence'
    pageSize?: number
    read?: boolean
    siteId?: string
    startDate?: string
    userId?: string
}
export type MarkAlertReadApiResponse = unknown
export type MarkAlertReadApiArg = {
    id: string
}
export type MarkAllAlertsReadApiResponse = unknown
export type MarkAllAlertsReadApiArg = void
export type GetUnreadAlertCountApiResponse = /** status 200  */ UnreadAlertCount
export type GetUnreadAlertCountApiArg = void
export type SignInApiResponse = /** status 200  */ Session
export type SignInApiArg = {
    signInRequest: SignInRequest
}
export type SignOutApiResponse = unknown
export type SignOutApiArg = void
export type ChangePasswordApiResponse = /** status 200  */ Token
export type ChangePasswordApiArg = {
    passwordChangeRequest: PasswordChangeRequest
}
export type RequestPasswordResetApiResponse = unknown
export type RequestPasswordResetApiArg = {
    passwordResetRequest: PasswordResetRequest
}
export type ConfirmPasswordResetApiResponse = unknown
export type ConfirmPasswordResetApiArg = {
    passwordResetConfirmationRequest: PasswordResetConfirmationRequest
}
export type ListChecklistEventsApiResponse =
    /** status 200  */ PaginatedChecklistEventList
export type ListChecklistEventsApiArg = {
    checklistItemId?: string
    cursor?: string
    pageSize?: number
}
export type CreateChecklistEventApiResponse =
    | /** status 200 The id is already stored. */ ChecklistEvent
    | /** status 201  */ ChecklistEvent
export type CreateChecklistEventApiArg = {
    checklistEventRequest: ChecklistEventRequest
}
export type CreateClockEventApiResponse =
    /** status 200  */ ClockEvent | /** status 201  */ ClockEvent
export type CreateClockEventApiArg = {
    clockEventRequest: ClockEventRequest
}
export type GetClockEventApiResponse = /** status 200  */ ClockEvent
export type GetClockEventApiArg = {
    id: string
}
export type ListCombinedReportsApiResponse =
    /** status 200  */ PaginatedCombinedReportList
export type ListCombinedReportsApiArg = {
    cursor?: string
    endDate?: string
    pageSize?: number
    siteId?: string
    startDate?: string
}
export type CreateCombinedReportApiResponse =
    | /** status 200 The id is already stored. */ CombinedReport
    | /** status 201  */ CombinedReport
export type CreateCombinedReportApiArg = {
    combinedReportRequest: CombinedReportRequest
}
export type GetCombinedReportApiResponse = /** status 200  */ CombinedReport
export type GetCombinedReportApiArg = {
    id: string
}
export type UpdateCombinedReportApiResponse = /** status 200  */ CombinedReport
export type UpdateCombinedReportApiArg = {
    id: string
    patchedCombinedReportPdfRequest: PatchedCombinedReportPdfRequest
}
export type GetCompanyApiResponse = /** status 200  */ Company
export type GetCompanyApiArg = void
export type UpdateCompanyApiResponse = /** status 200  */ Company
export type UpdateCompanyApiArg = {
    patchedCompanyRequest: PatchedCompanyRequest
}
export type ListDailyReportsApiResponse =
    /** status 200  */ PaginatedDailyReportList
export type ListDailyReportsApiArg = {
    authorId?: string
    cursor?: string
    endDate?: string
    pageSize?: number
    siteId?: string
    startDate?: string
}
export type CreateDailyReportApiResponse =
    | /** status 200 The id is already stored. */ DailyReport
    | /** status 201  */ DailyReport
export type CreateDailyReportApiArg = {
    dailyReportRequest: DailyReportRequest
}
export type GetDailyReportApiResponse = /** status 200  */ DailyReport
export type GetDailyReportApiArg = {
    id: string
}
export type GetCombineStatusApiResponse = /** status 200  */ CombineStatus
export type GetCombineStatusApiArg = {
    date: string
    siteId: string
}
export type GetDashboardApiResponse = /** status 200  */ Dashboard
export type GetDashboardApiArg = {
    /** Defaults to the company's current date. */
    date?: string
    siteId?: string
}
export type RegisterDeviceApiResponse = /** status 200  */ Device
export type RegisterDeviceApiArg = {
    deviceRequest: DeviceRequest
}
export type UnregisterDeviceApiResponse = unknown
export type UnregisterDeviceApiArg = {
    deviceTokenRequest: DeviceTokenRequest
}
export type ListEmployeesApiResponse = /** status 200  */ PaginatedEmployeeList
export type ListEmployeesApiArg = {
    active?: boolean
    cursor?: string
    isSubcontractor?: boolean
    pageSize?: number
    role?: 'admin' | 'employee'
    search?: string
}
export type CreateEmployeeApiResponse = /** status 201  */ Employee
export type CreateEmployeeApiArg = {
    employeeRequest: EmployeeRequest
}
export type GetEmployeeApiResponse = /** status 200  */ Employee
export type GetEmployeeApiArg = {
    id: string
}
export type UpdateEmployeeApiResponse = /** status 200  */ Employee
export type UpdateEmployeeApiArg = {
    id: string
    patchedEmployeeRequest: PatchedEmployeeRequest
}
export type GetDeactivationPreviewApiResponse =
    /** status 200  */ DeactivationPreview
export type GetDeactivationPreviewApiArg = {
    id: string
}
export type ImportEmployeesApiResponse = /** status 200  */ EmployeeImportResult
export type ImportEmployeesApiArg = {
    employeeImportRequest: EmployeeImportRequest
}
export type ListFormsApiResponse = /** status 200  */ PaginatedFormList
export type ListFormsApiArg = {
    active?: boolean
    cursor?: string
    pageSize?: number
}
export type CreateFormApiResponse = /** status 201  */ Form
export type CreateFormApiArg = {
    formRequest: FormRequest
}
export type GetFormApiResponse = /** status 200  */ Form
export type GetFormApiArg = {
    id: string
}
export type UpdateFormApiResponse = /** status 200  */ Form
export type UpdateFormApiArg = {
    id: string
    patchedFormRequest: PatchedFormRequest
}
export type GetHealthApiResponse = unknown
export type GetHealthApiArg = void
export type ListIncidentsApiResponse = /** status 200  */ PaginatedIncidentList
export type ListIncidentsApiArg = {
    cursor?: string
    endDate?: string
    pageSize?: number
    reporterId?: string
    severity?: 'high' | 'low' | 'medium'
    siteId?: string
    startDate?: string
    status?: 'closed' | 'investigating' | 'open'
}
export type CreateIncidentApiResponse =
    | /** status 200 The id is already stored. */ Incident
    | /** status 201  */ Incident
export type CreateIncidentApiArg = {
    incidentRequest: IncidentRequest
}
export type GetIncidentApiResponse = /** status 200  */ Incident
export type GetIncidentApiArg = {
    id: string
}
export type UpdateIncidentApiResponse = /** status 200  */ Incident
export type UpdateIncidentApiArg = {
    id: string
    patchedIncidentStatusRequest: PatchedIncidentStatusRequest
}
export type ListJobTasksApiResponse = /** status 200  */ PaginatedJobTaskList
export type ListJobTasksApiArg = {
    active?: boolean
    cursor?: string
    jobId?: string
    pageSize?: number
    siteId?: string
}
export type CreateJobTaskApiResponse = /** status 201  */ JobTask
export type CreateJobTaskApiArg = {
    jobTaskRequest: JobTaskRequest
}
export type GetJobTaskApiResponse = /** status 200  */ JobTask
export type GetJobTaskApiArg = {
    id: string
}
export type UpdateJobTaskApiResponse = /** status 200  */ JobTask
export type UpdateJobTaskApiArg = {
    id: string
    patchedJobTaskRequest: PatchedJobTaskRequest
}
export type ListJobsApiResponse = /** status 200  */ PaginatedJobList
export type ListJobsApiArg = {
    active?: boolean
    cursor?: string
    pageSize?: number
    siteId?: string
}
export type CreateJobApiResponse = /** status 201  */ Job
export type CreateJobApiArg = {
    jobRequest: JobRequest
}
export type GetJobApiResponse = /** status 200  */ Job
export type GetJobApiArg = {
    id: string
}
export type UpdateJobApiResponse = /** status 200  */ Job
export type UpdateJobApiArg = {
    id: string
    patchedJobRequest: PatchedJobRequest
}
export type ListLeaveRequestsApiResponse =
    /** status 200  */ PaginatedLeaveRequestList
export type ListLeaveRequestsApiArg = {
    cursor?: string
    endDate?: string
    pageSize?: number
    startDate?: string
    status?: 'approved' | 'cancelled' | 'declined' | 'pending' | 'withdrawn'
    userId?: string
}
export type CreateLeaveRequestApiResponse = /** status 201  */ LeaveRequest
export type CreateLeaveRequestApiArg = {
    leaveRequestRequest: LeaveRequestRequest
}
export type GetLeaveRequestApiResponse = /** status 200  */ LeaveRequest
export type GetLeaveRequestApiArg = {
    id: string
}
export type ApproveLeaveRequestApiResponse = /** status 200  */ LeaveRequest
export type ApproveLeaveRequestApiArg = {
    id: string
    leaveReviewRequest: LeaveReviewRequest
}
export type CancelLeaveRequestApiResponse = /** status 200  */ LeaveRequest
export type CancelLeaveRequestApiArg = {
    id: string
    leaveReviewRequest: LeaveReviewRequest
}
export type DeclineLeaveRequestApiResponse = /** status 200  */ LeaveRequest
export type DeclineLeaveRequestApiArg = {
    id: string
    leaveReviewRequest: LeaveReviewRequest
}
export type WithdrawLeaveRequestApiResponse = /** status 200  */ LeaveRequest
export type WithdrawLeaveRequestApiArg = {
    id: string
}
export type ListLicencesApiResponse = /** status 200  */ PaginatedLicenceList
export type ListLicencesApiArg = {
    cursor?: string
    expiresBefore?: string
    pageSize?: number
    status?: 'expired' | 'expiring' | 'valid'
    userActive?: boolean
    userId?: string
}
export type CreateLicenceApiResponse = /** status 201  */ Licence
export type CreateLicenceApiArg = {
    licenceRequest: LicenceRequest
}
export type GetLicenceApiResponse = /** status 200  */ Licence
export type GetLicenceApiArg = {
    id: string
}
export type UpdateLicenceApiResponse = /** status 200  */ Licence
export type UpdateLicenceApiArg = {
    id: string
    patchedLicenceRequest: PatchedLicenceRequest
}
export type DeleteLicenceApiResponse = unknown
export type DeleteLicenceApiArg = {
    id: string
}
export type CreateLocationSamplesApiResponse =
    | /** status 200  */ LocationSampleBatch
    | /** status 201  */ LocationSampleBatch
export type CreateLocationSamplesApiArg = {
    locationSampleBatchRequest: LocationSampleBatchRequest
}
export type GetMeApiResponse = /** status 200  */ Profile
export type GetMeApiArg = void
export type UpdateMeApiResponse = /** status 200  */ Profile
export type UpdateMeApiArg = {
    patchedProfileRequest: PatchedProfileRequest
}
export type RequestEmailChangeApiResponse = unknown
export type RequestEmailChangeApiArg = {
    emailChangeRequest: EmailChangeRequest
}
export type ConfirmEmailChangeApiResponse = /** status 200  */ Profile
export type ConfirmEmailChangeApiArg = {
    codeRequest: CodeRequest
}
export type RequestMobileChangeApiResponse = unknown
export type RequestMobileChangeApiArg = {
    mobileChangeRequest: MobileChangeRequest
}
export type ConfirmMobileChangeApiResponse = /** status 200  */ Profile
export type ConfirmMobileChangeApiArg = {
    codeRequest: CodeRequest
}
export type UploadMediaApiResponse =
    /** status 200  */ MediaFile | /** status 201  */ MediaFile
export type UploadMediaApiArg = {
    mediaUploadRequest: MediaUploadRequest
}
export type DownloadMediaApiResponse = /** status 200  */ Blob
export type DownloadMediaApiArg = {
    id: string
}
export type ListPostsApiResponse = /** status 200  */ PaginatedPostList
export type ListPostsApiArg = {
    active?: boolean
    cursor?: string
    endDate?: string
    kind?: 'news' | 'order' | 'toolbox'
    needsAction?: boolean
    pageSize?: number
    siteId?: string
    startDate?: string
}
export type CreatePostApiResponse = /** status 201  */ Post
export type CreatePostApiArg = {
    postRequest: PostRequest
}
export type GetPostApiResponse = /** status 200  */ Post
export type GetPostApiArg = {
    id: string
}
export type UpdatePostApiResponse = /** status 200  */ Post
export type UpdatePostApiArg = {
    id: string
    patchedPostEditRequest: PatchedPostEditRequest
}
export type DeletePostApiResponse = unknown
export type DeletePostApiArg = {
    id: string
}
export type RemindPostAudienceApiResponse = /** status 200  */ RemindResult
export type RemindPostAudienceApiArg = {
    id: string
}
export type GetSignOffsApiResponse = /** status 200  */ PaginatedSignOffList
export type GetSignOffsApiArg = {
    cursor?: string
    id: string
    pageSize?: number
}
export type ListRefusedClockEventsApiResponse =
    /** status 200  */ PaginatedRefusedClockEventList
export type ListRefusedClockEventsApiArg = {
    cursor?: string
    pageSize?: number
}
export type DismissRefusedClockEventApiResponse = unknown
export type DismissRefusedClockEventApiArg = {
    id: string
}
export type ListRemindersApiResponse = /** status 200  */ ReminderList
export type ListRemindersApiArg = {
    kind?: 'task' | 'shift' | 'clock_out'
}
export type ListShiftsApiResponse = /** status 200  */ PaginatedShiftList
export type ListShiftsApiArg = {
    /** True omits cancelled shifts. */
    active?: boolean
    cursor?: string
    endDate?: string
    /** The shifts that this leave request overlaps. */
    leaveRequestId?: string
    pageSize?: number
    siteId?: string
    startDate?: string
    status?: 'cancelled' | 'draft' | 'published'
    userId?: string
}
export type CreateShiftApiResponse = /** status 201  */ Shift
export type CreateShiftApiArg = {
    shiftRequest: ShiftRequest
}
export type GetShiftApiResponse = /** status 200  */ Shift
export type GetShiftApiArg = {
    id: string
}
export type UpdateShiftApiResponse = /** status 200  */ Shift
export type UpdateShiftApiArg = {
    id: string
    patchedShiftRequest: PatchedShiftRequest
}
export type DeleteShiftApiResponse = unknown
export type DeleteShiftApiArg = {
    id: string
}
export type BulkCreateShiftsApiResponse = /** status 201  */ CreatedShifts
export type BulkCreateShiftsApiArg = {
    shiftBatchRequest: ShiftBatchRequest
}
export type CopyWeekApiResponse = /** status 200  */ CopyWeekResult
export type CopyWeekApiArg = {
    copyWeekRequest: CopyWeekRequest
}
export type PublishWeekApiResponse = /** status 200  */ PublishWeekResult
export type PublishWeekApiArg = {
    publishWeekRequest: PublishWeekRequest
}
export type ListSiteDocumentsApiResponse =
    /** status 200  */ PaginatedSiteDocumentList
export type ListSiteDocumentsApiArg = {
    cursor?: string
    pageSize?: number
    siteId?: string
}
export type CreateSiteDocumentApiResponse = /** status 201  */ SiteDocument
export type CreateSiteDocumentApiArg = {
    siteDocumentRequest: SiteDocumentRequest
}
export type GetSiteDocumentApiResponse = /** status 200  */ SiteDocument
export type GetSiteDocumentApiArg = {
    id: string
}
export type UpdateSiteDocumentApiResponse = /** status 200  */ SiteDocument
export type UpdateSiteDocumentApiArg = {
    id: string
    patchedSiteDocumentRequest: PatchedSiteDocumentRequest
}
export type DeleteSiteDocumentApiResponse = unknown
export type DeleteSiteDocumentApiArg = {
    id: string
}
export type ListSitesApiResponse = /** status 200  */ PaginatedSiteList
export type ListSitesApiArg = {
    active?: boolean
    cursor?: string
    pageSize?: number
}
export type CreateSiteApiResponse = /** status 201  */ Site
export type CreateSiteApiArg = {
    siteRequest: SiteRequest
}
export type GetSiteApiResponse = /** status 200  */ Site
export type GetSiteApiArg = {
    id: string
}
export type UpdateSiteApiResponse = /** status 200  */ Site
export type UpdateSiteApiArg = {
    id: string
    patchedSiteRequest: PatchedSiteRequest
}
export type GetSystemStatusApiResponse = /** status 200  */ SystemStatus
export type GetSystemStatusApiArg = void
export type ListTaskAssignmentsApiResponse =
    /** status 200  */ PaginatedTaskAssignmentList
export type ListTaskAssignmentsApiArg = {
    cursor?: string
    pageSize?: number
}
export type CreateTaskAssignmentApiResponse =
    | /** status 200 The id is already stored. */ TaskAssignment
    | /** status 201  */ TaskAssignment
export type CreateTaskAssignmentApiArg = {
    taskAssignmentRequest: TaskAssignmentRequest
}
export type GetTaskAssignmentApiResponse = /** status 200  */ TaskAssignment
export type GetTaskAssignmentApiArg = {
    id: string
}
export type UpdateTaskAssignmentApiResponse = /** status 200  */ TaskAssignment
export type UpdateTaskAssignmentApiArg = {
    id: string
    patchedTaskAssignmentRequest: PatchedTaskAssignmentRequest
}
export type RemindTaskAssigneesApiResponse = /** status 200  */ ReminderResult
export type RemindTaskAssigneesApiArg = {
    id: string
    assignmentReminderRequest: AssignmentReminderRequest
}
export type StopTaskAssignmentApiResponse = /** status 200  */ TaskAssignment
export type StopTaskAssignmentApiArg = {
    id: string
}
export type ListTaskItemSummariesApiResponse =
    /** status 200  */ PaginatedTaskItemSummaryList
export type ListTaskItemSummariesApiArg = {
    /** Due on or after this date, or a one-off task that was still open on it. */
    activeSince?: string
    assigneeId?: string
    assignmentId?: string
    cursor?: string
    endDate?: string
    pageSize?: number
    siteId?: string
    startDate?: string
    state?: 'done' | 'missed' | 'overdue' | 'todo'
    status?: 'done' | 'todo'
}
export type ListTaskItemsApiResponse = /** status 200  */ PaginatedTaskItemList
export type ListTaskItemsApiArg = {
    /** Due on or after this date, or a one-off task that was still open on it. */
    activeSince?: string
    assigneeId?: string
    assignmentId?: string
    cursor?: string
    endDate?: string
    pageSize?: number
    siteId?: string
    startDate?: string
    state?: 'done' | 'missed' | 'overdue' | 'todo'
    status?: 'done' | 'todo'
}
export type GetTaskItemApiResponse = /** status 200  */ TaskItem
export type GetTaskItemApiArg = {
    id: string
}
export type RemindTaskAssigneeApiResponse = /** status 200  */ ReminderResult
export type RemindTaskAssigneeApiArg = {
    id: string
}
export type GetTaskBoardApiResponse = /** status 200  */ TaskBoard
export type GetTaskBoardApiArg = {
    assigneeId?: string
    date?: string
    siteId?: string
}
export type GetTaskCompletionApiResponse = /** status 200  */ TaskCompletion
export type GetTaskCompletionApiArg = {
    assignmentId: string
    endDate?: string
}
export type ListTaskTemplatesApiResponse =
    /** status 200  */ PaginatedTaskTemplateList
export type ListTaskTemplatesApiArg = {
    cursor?: string
    pageSize?: number
}
export type CreateTaskTemplateApiResponse = /** status 201  */ TaskTemplate
export type CreateTaskTemplateApiArg = {
    taskTemplateRequest: TaskTemplateRequest
}
export type GetTaskTemplateApiResponse = /** status 200  */ TaskTemplate
export type GetTaskTemplateApiArg = {
    id: string
}
export type UpdateTaskTemplateApiResponse = /** status 200  */ TaskTemplate
export type UpdateTaskTemplateApiArg = {
    id: string
    patchedTaskTemplateRequest: PatchedTaskTemplateRequest
}
export type DeleteTaskTemplateApiResponse = unknown
export type DeleteTaskTemplateApiArg = {
    id: string
}
export type ListTimeEntriesApiResponse =
    /** status 200  */ PaginatedTimeEntryList
export type ListTimeEntriesApiArg = {
    cursor?: string
    endDate?: string
    flagged?: boolean
    pageSize?: number
    siteId?: string
    startDate?: string
    status?: 'approved' | 'open' | 'rejected' | 'submitted'
    userId?: string
}
export type CreateTimeEntryApiResponse = /** status 201  */ TimeEntryDetail
export type CreateTimeEntryApiArg = {
    newTimeEntryRequest: NewTimeEntryRequest
}
export type GetTimeEntryApiResponse = /** status 200  */ TimeEntryDetail
export type GetTimeEntryApiArg = {
    id: string
}
export type UpdateTimeEntryApiResponse = /** status 200  */ TimeEntryDetail
export type UpdateTimeEntryApiArg = {
    id: string
    patchedTimeEntryEditRequest: PatchedTimeEntryEditRequest
}
export type ApproveTimeEntryApiResponse = /** status 200  */ TimeEntryDetail
export type ApproveTimeEntryApiArg = {
    id: string
    expectedVersionRequest: ExpectedVersionRequest
}
export type RejectTimeEntryApiResponse = /** status 200  */ TimeEntryDetail
export type RejectTimeEntryApiArg = {
    id: string
    entryRejectionRequest: EntryRejectionRequest
}
export type ReopenTimeEntryApiResponse = /** status 200  */ TimeEntryDetail
export type ReopenTimeEntryApiArg = {
    id: string
    entryReopeningRequest: EntryReopeningRequest
}
export type ListTimeEntryRevisionsApiResponse =
    /** status 200  */ PaginatedTimeEntryRevisionList
export type ListTimeEntryRevisionsApiArg = {
    cursor?: string
    id: string
    pageSize?: number
}
export type ApproveTimeEntriesApiResponse =
    /** status 200  */ BulkApprovalResult
export type ApproveTimeEntriesApiArg = {
    bulkApprovalRequest: BulkApprovalRequest
}
export type ExportTimeEntriesApiResponse = /** status 200  */ string
export type ExportTimeEntriesApiArg = {
    endDate?: string
    flagged?: boolean
    groupBy?: 'entry' | 'employee' | 'job'
    /** Adds entries that wait for review to the approved ones. */
    includeSubmitted?: boolean
    siteId?: string
    startDate?: string
    status?: 'approved' | 'open' | 'rejected' | 'submitted'
    userId?: string
}
export type GetTimeEntrySummaryApiResponse = /** status 200  */ TimeEntrySummary
export type GetTimeEntrySummaryApiArg = {
    endDate?: string
    flagged?: boolean
    siteId?: string
    startDate?: string
    status?: 'approved' | 'open' | 'rejected' | 'submitted'
    userId?: string
}
export type ListTimezonesApiResponse = /** status 200  */ TimezoneList
export type ListTimezonesApiArg = void
export type Acknowledgement = {
    id: string
    post_id: string
    /** The revision that was read; by default the latest. */
    post_revision: number
    /** By default the caller. An admin who presents a talk names the attendee. */
    user_id: string
    user_name: string
    at: string
    signature_id: string | null
    collected_by_name: string | null
    created_at: string
}
export type PaginatedAcknowledgementList = {
    results: Acknowledgement[]
    next: string | null
}
export type ErrorResponse = {
    type: 'validation_error' | 'client_error' | 'server_error'
    errors: {
        code: string
        detail: string
        attr: string | null
    }[]
}
export type AcknowledgementRequest = {
    id: string
    post_id: string
    /** The revision that was read; by default the latest. */
    post_revision?: number
    /** By default the caller. An admin who presents a talk names the attendee. */
    user_id?: string
    at: string
    signature_id?: string | null
}
export type ActivityEvent = {
    id: string
    at: string
    kind: 'work' | 'break'
    job_id: string | null
    task_id: string | null
}
export type ActivityEventRequest = {
    id: string
    in_event_id: string
    at: string
    kind: 'work' | 'break'
    job_id?: string | null
    task_id?: string | null
}
export type Alert = {
    id: string
    kind: 'outside_fence' | 'left_site' | 'missed_clock'
    at: string
    read: boolean
    resolved: boolean
    distance_m: number | null
    clock_event_type: ('in' | 'out' | null) | null
    user_id: string
    user_name: string
    site_id: string
    site_name: string
    shift_id: string | null
    time_entry_id: string | null
}
export type PaginatedAlertList = {
    results: Alert[]
    next: string | null
}
export type UnreadAlertCount = {
    unread_count: number
}
export type Profile = {
    id: string
    role: 'admin' | 'employee'
    name: string
    email: string
    mobile: string
    employee_number: string
    is_subcontractor: boolean
    subcontractor_company: string
    active: boolean
    company_id: string
    photo_id: string | null
    language: 'en' | 'es'
}
export type Company = {
    id: string
    name: string
    timezone: string
    /** 0 is Monday. */
    first_weekday: number
    late_grace_min: number
    always_send_shift_reminders: boolean
    is_email_configured: boolean
    is_sms_configured: boolean
}
export type Session = {
    token: string
    company_name: string
    role: 'admin' | 'employee'
    user: Profile
    company: Company
}
export type SignInRequest = {
    email: string
    password: string
}
export type Token = {
    token: string
}
export type PasswordChangeRequest = {
    current_password: string
    new_password: string
}
export type PasswordResetRequest = {
    email: string
}
export type PasswordResetConfirmationRequest = {
    email: string
    code: string
    password: string
}
export type ChecklistEvent = {
    id: string
    checklist_item_id: string
    done: boolean
    at: string
    note: string
    photo_id: string | null
}
export type PaginatedChecklistEventList = {
    results: ChecklistEvent[]
    next: string | null
}
export type ChecklistEventRequest = {
    id: string
    checklist_item_id: string
    done: boolean
    at: string
    note?: string
    photo_id?: string | null
}
export type Geofence = {
    lat: number
    lng: number
    radius_m: number
}
export type FormAnswer = {
    key: string
    label: string
    type: 'text' | 'number' | 'yes_no' | 'choice' | 'photo'
    value: ((string | null) | (number | null) | (boolean | null)) | null
}
export type FlagDetail = {
    flag:
        | 'outside_fence'
        | 'no_location'
        | 'mock_location'
        | 'late_sync'
        | 'clock_skew'
        | 'left_site'
        | 'tracking_gap'
        | 'missing_clock_out'
        | 'long_break'
        | 'edited'
        | 'event_conflict'
    /** Metres for outside_fence, else minutes. clock_skew is negative when behind. */
    value: number | null
}
export type ClockEvent = {
    id: string
    type: 'in' | 'out'
    user_id: string
    time_entry_id: string | null
    in_event_id: string | null
    site_id: string
    shift_id: string | null
    job_id: string | null
    task_id: string | null
    photo_id: string
    at: string
    device_time: string
    received_at: string
    reported_end: string | null
    edit_reason: string
    note: string
    lat: number | null
    lng: number | null
    accuracy_m: number | null
    is_mocked: boolean
    geofence: Geofence
    distance_m: number | null
    inside_fence: boolean | null
    form_version_id: string | null
    form_answers: FormAnswer[]
    flags: (
        | 'outside_fence'
        | 'no_location'
        | 'mock_location'
        | 'late_sync'
        | 'clock_skew'
        | 'left_site'
        | 'tracking_gap'
        | 'missing_clock_out'
        | 'long_break'
        | 'edited'
        | 'event_conflict'
    )[]
    flag_details: FlagDetail[]
}
export type ClockEventRequest = {
    id: string
    type: 'in' | 'out'
    at: string
    device_time: string
    photo_id: string
    lat: number | null
    lng: number | null
    accuracy_m: number | null
    is_mocked?: boolean
    shift_id?: string | null
    job_id?: string | null
    task_id?: string | null
    form_version_id?: string | null
    form_answers?: {
        [key: string]:
            ((string | null) | (number | null) | (boolean | null)) | null
    }
    note?: string
    in_event_id?: string | null
    reported_end?: string | null
    edit_reason?: string
}
export type DailyReport = {
    id: string
    site_id: string
    site_name: string
    date: string
    author_id: string
    author_name: string
    is_subcontractor: boolean
    subcontractor_company: string
    notes: string
    headcount: number
    photo_ids: string[]
    signature_id: string
    signed_at: string
    pdf_id: string | null
    combined_into_id: string | null
    created_at: string
}
export type CombinedReport = {
    id: string
    site_id: string
    site_name: string
    date: string
    /** 0 for the first combined report of a site and date. */
    supplement_number: number
    report_ids: string[]
    reports: DailyReport[]
    pdf_id: string | null
    created_by_name: string
    created_at: string
}
export type PaginatedCombinedReportList = {
    results: CombinedReport[]
    next: string | null
}
export type CombinedReportRequest = {
    id: string
    site_id: string
    date: string
}
export type PatchedCombinedReportPdfRequest = {
    pdf_id?: string
}
export type PatchedCompanyRequest = {
    name?: string
    timezone?: string
    /** 0 is Monday. */
    first_weekday?: number
    late_grace_min?: number
    always_send_shift_reminders?: boolean
}
export type PaginatedDailyReportList = {
    results: DailyReport[]
    next: string | null
}
export type DailyReportRequest = {
    id: string
    site_id: string
    date: string
    notes: string
    headcount: number
    photo_ids?: string[]
    signature_id: string
    signed_at?: string
    pdf_id?: string | null
}
export type MissingSubcontractor = {
    user_id: string
    user_name: string
    subcontractor_company: string
    /** The last report for this site in the 30 days before the date. */
    last_report_date: string | null
}
export type CombineStatus = {
    reports: DailyReport[]
    missing_subcontractors: MissingSubcontractor[]
    combined_reports: CombinedReport[]
}
export type DashboardRow = {
    user_id: string
    user_name: string
    mobile: string
    site_name: string | null
    shift_id: string | null
    shift_start: string | null
    shift_end: string | null
    time_entry_id: string | null
    time_entry_start: string | null
    time_entry_end: string | null
    leave_request_id: string | null
    leave_end_date: string | null
    /** How late or early, in late, not_arrived and early_leave. */
    minutes: number | null
}
export type Dashboard = {
    date: string
    working: DashboardRow[]
    late: DashboardRow[]
    absent: DashboardRow[]
    early_leave: DashboardRow[]
    not_arrived: DashboardRow[]
    on_leave: DashboardRow[]
}
export type Device = {
    token: string
    notifications_enabled: boolean
    reminder_keys: string[]
}
export type DeviceRequest = {
    token: string
    notifications_enabled: boolean
    reminder_keys: string[]
}
export type DeviceTokenRequest = {
    token: string
}
export type Employee = {
    id: string
    name: string
    role: 'admin' | 'employee'
    photo_id: string | null
    is_subcontractor: boolean
    subcontractor_company: string
    active: boolean
    email: string | null
    mobile: string | null
    employee_number: string | null
    last_synced_at: string | null
}
export type PaginatedEmployeeList = {
    results: Employee[]
    next: string | null
}
export type EmployeeRequest = {
    name: string
    email: string
    role?: 'admin' | 'employee'
    mobile?: string
    password?: string
    employee_number?: string
    is_subcontractor?: boolean
    subcontractor_company?: string
    active?: boolean
}
export type PatchedEmployeeRequest = {
    name?: string
    email?: string
    role?: 'admin' | 'employee'
    mobile?: string
    password?: string
    employee_number?: string
    is_subcontractor?: boolean
    subcontractor_company?: string
    active?: boolean
}
export type OpenTimeEntry = {
    id: string
    start: string
    site_name: string
}
export type DeactivationPreview = {
    future_shift_count: number
    open_time_entry: OpenTimeEntry | null
    last_synced_at: string | null
}
export type ImportRow = {
    row_number: number
    action: 'create' | 'update' | 'unchanged'
    name: string
    email: string
    is_admin: boolean
    active: boolean
    changed_fields: (
        | 'name'
        | 'email'
        | 'mobile'
        | 'role'
        | 'employee_number'
        | 'is_subcontractor'
        | 'subcontractor_company'
    )[]
}
export type ImportRowError = {
    row_number: number
    attr:
        | (
              | 'name'
              | 'email'
              | 'mobile'
              | 'role'
              | 'employee_number'
              | 'is_subcontractor'
              | 'subcontractor_company'
              | null
          )
        | null
    detail: string
}
export type EmployeeImportResult = {
    created_count: number
    updated_count: number
    unchanged_count: number
    rows: ImportRow[]
    ignored_columns: string[]
    errors: ImportRowError[]
}
export type EmployeeImportRequest = {
    file: Blob
    dry_run?: boolean
}
export type FormField = {
    key: string
    label: string
    type: 'text' | 'number' | 'yes_no' | 'choice' | 'photo'
    required: boolean
    choices: string[]
}
export type Form = {
    id: string
    name: string
    active: boolean
    version_id: string
    site_ids: string[]
    fields: FormField[]
}
export type PaginatedFormList = {
    results: Form[]
    next: string | null
}
export type FormFieldRequest = {
    key: string
    label: string
    type: 'text' | 'number' | 'yes_no' | 'choice' | 'photo'
    required?: boolean
    choices?: string[]
}
export type FormRequest = {
    name: string
    active?: boolean
    site_ids?: string[]
    fields: FormFieldRequest[]
}
export type PatchedFormRequest = {
    name?: string
    active?: boolean
    site_ids?: string[]
    fields?: FormFieldRequest[]
}
export type Incident = {
    id: string
    site_id: string
    site_name: string
    reporter_id: string
    reporter_name: string
    at: string
    severity: 'low' | 'medium' | 'high'
    description: string
    photo_ids: string[]
    status: 'open' | 'investigating' | 'closed'
    status_changed_at: string | null
    status_changed_by_name: string | null
    created_at: string
}
export type PaginatedIncidentList = {
    results: Incident[]
    next: string | null
}
export type IncidentRequest = {
    id: string
    site_id: string
    at: string
    severity: 'low' | 'medium' | 'high'
    description: string
    photo_ids?: string[]
}
export type PatchedIncidentStatusRequest = {
    status?: 'open' | 'investigating' | 'closed'
}
export type JobTask = {
    id: string
    job_id: string
    name: string
    active: boolean
}
export type PaginatedJobTaskList = {
    results: JobTask[]
    next: string | null
}
export type JobTaskRequest = {
    job_id: string
    name: string
    active?: boolean
}
export type PatchedJobTaskRequest = {
    job_id?: string
    name?: string
    active?: boolean
}
export type Job = {
    id: string
    site_id: string
    site_name: string
    name: string
    active: boolean
}
export type PaginatedJobList = {
    results: Job[]
    next: string | null
}
export type JobRequest = {
    site_id: string
    name: string
    active?: boolean
}
export type PatchedJobRequest = {
    site_id?: string
    name?: string
    active?: boolean
}
export type LeaveRequest = {
    id: string
    /** Defaults to the caller. Only an admin may name someone else. */
    user_id: string
    user_name: string
    type: 'annual' | 'sick' | 'unpaid' | 'other'
    start_date: string
    /** Inclusive. */
    end_date: string
    note: string
    status: 'pending' | 'approved' | 'declined' | 'withdrawn' | 'cancelled'
    reviewer_name: string | null
    reviewed_at: string | null
    review_comment: string
    created_at: string
}
export type PaginatedLeaveRequestList = {
    results: LeaveRequest[]
    next: string | null
}
export type LeaveRequestRequest = {
    /** Defaults to the caller. Only an admin may name someone else. */
    user_id?: string
    type: 'annual' | 'sick' | 'unpaid' | 'other'
    start_date: string
    /** Inclusive. */
    end_date: string
    note?: string
}
export type LeaveReviewRequest = {
    review_comment?: string
}
export type MediaFile = {
    id: string
    url: string
    file_name: string
    content_type: string
    size_bytes: number
}
export type Licence = {
    id: string
    user_id: string
    user_name: string
    title: string
    number: string
    expires_on: string
    status: 'valid' | 'expiring' | 'expired'
    scan_id: string | null
    scan: MediaFile | null
}
export type PaginatedLicenceList = {
    results: Licence[]
    next: string | null
}
export type LicenceRequest = {
    user_id: string
    title: string
    number?: string
    expires_on: string
    scan_id?: string | null
}
export type PatchedLicenceRequest = {
    user_id?: string
    title?: string
    number?: string
    expires_on?: string
    scan_id?: string | null
}
export type LocationSampleBatch = {
    /** Every id received, including those of samples discarded as outside work time. */
    ids: string[]
}
export type LocationSampleRequest = {
    id: string
    in_event_id: string
    at: string
    lat: number
    lng: number
    accuracy_m: number
    is_mocked?: boolean
}
export type LocationSampleBatchRequest = {
    samples: LocationSampleRequest[]
}
export type PatchedProfileRequest = {
    photo_id?: string | null
    language?: 'en' | 'es'
}
export type EmailChangeRequest = {
    current_password: string
    email: string
}
export type CodeRequest = {
    code: string
}
export type MobileChangeRequest = {
    mobile: string
}
export type MediaUploadRequest = {
    id: string
    file: Blob
}
export type PostRevision = {
    number: number
    kind: 'toolbox' | 'order' | 'news'
    title: string
    body: string
    attachments: MediaFile[]
}
export type Post = {
    id: string
    kind: 'toolbox' | 'order' | 'news'
    title: string
    body: string
    site_id: string | null
    site_name: string | null
    requires_signature: boolean
    attachment_ids: string[]
    attachments: MediaFile[]
    author_id: string
    author_name: string
    /** Increases when the text or attachments change. */
    revision: number
    /** False when the post is archived. */
    active: boolean
    /** When the caller acknowledged the post. */
    acknowledged_at: string | null
    /** Whether the caller is still asked to acknowledge the post. */
    needs_action: boolean
    acknowledgement_count: number
    /** Earlier revisions that the caller, or for an admin anyone, acknowledged. */
    acknowledged_revisions: PostRevision[]
    created_at: string
}
export type PaginatedPostList = {
    results: Post[]
    next: string | null
}
export type PostRequest = {
    kind: 'toolbox' | 'order' | 'news'
    title: string
    body: string
    site_id?: string | null
    requires_signature?: boolean
    attachment_ids?: string[]
}
export type PatchedPostEditRequest = {
    kind?: 'toolbox' | 'order' | 'news'
    title?: string
    body?: string
    attachment_ids?: string[]
    /** False when the post is archived. */
    active?: boolean
}
export type RemindResult = {
    reminded_count: number
}
export type SignOff = {
    user_id: string
    user_name: string
    at: string | null
    post_revision: number | null
    signature_id: string | null
    collected_by_name: string | null
}
export type PaginatedSignOffList = {
    results: SignOff[]
    next: string | null
}
export type RefusedClockEvent = {
    id: string
    type: 'in' | 'out'
    user_id: string
    time_entry_id: string | null
    in_event_id: string | null
    site_id: string
    shift_id: string | null
    job_id: string | null
    task_id: string | null
    photo_id: string
    at: string
    device_time: string
    received_at: string
    reported_end: string | null
    edit_reason: string
    note: string
    lat: number | null
    lng: number | null
    accuracy_m: number | null
    is_mocked: boolean
    geofence: Geofence
    distance_m: number | null
    inside_fence: boolean | null
    form_version_id: string | null
    form_answers: FormAnswer[]
    flags: (
        | 'outside_fence'
        | 'no_location'
        | 'mock_location'
        | 'late_sync'
        | 'clock_skew'
        | 'left_site'
        | 'tracking_gap'
        | 'missing_clock_out'
        | 'long_break'
        | 'edited'
        | 'event_conflict'
    )[]
    flag_details: FlagDetail[]
    user_name: string
    site_name: string
    refusal_code: 'already_clocked_in' | 'entry_overlap' | 'clock_in_refused'
    out_events: ClockEvent[]
}
export type PaginatedRefusedClockEventList = {
    results: RefusedClockEvent[]
    next: string | null
}
export type Reminder = {
    reminder_key: string
    kind: 'task' | 'shift' | 'clock_out'
    at: string
    title: string
    body: string
    deep_link: string
    task_item_ids: string[]
    shift_id: string | null
    shift_end: string | null
}
export type ReminderList = {
    results: Reminder[]
    /** Always null: the list is one page. */
    next: string | null
}
export type Shift = {
    id: string
    user_id: string
    user_name: string
    site_id: string
    site_name: string
    job_id: string | null
    job_name: string | null
    start: string
    end: string
    status: 'draft' | 'published' | 'cancelled'
    /** Minutes before the start; null sends no reminder. */
    reminder_min: number | null
    note: string
    /** Whether the shift overlaps the employee's approved leave. */
    is_on_leave: boolean
}
export type PaginatedShiftList = {
    results: Shift[]
    next: string | null
}
export type ShiftRequest = {
    user_id: string
    site_id: string
    job_id?: string | null
    start: string
    end: string
    status?: 'draft' | 'published' | 'cancelled'
    /** Minutes before the start; null sends no reminder. */
    reminder_min?: number | null
    note?: string
}
export type PatchedShiftRequest = {
    user_id?: string
    site_id?: string
    job_id?: string | null
    start?: string
    end?: string
    status?: 'draft' | 'published' | 'cancelled'
    /** Minutes before the start; null sends no reminder. */
    reminder_min?: number | null
    note?: string
}
export type CreatedShifts = {
    created_shifts: Shift[]
}
export type ShiftBatchRequest = {
    user_ids: string[]
    dates: string[]
    start_time: string
    /** On the next day unless it is after start_time. */
    end_time: string
    site_id: string
    job_id?: string | null
    status?: 'draft' | 'published' | 'cancelled'
    /** Minutes before the start; null sends no reminder. */
    reminder_min?: number | null
    note?: string
}
export type SkippedShift = {
    user_id: string
    user_name: string
    site_name: string
    start: string
    end: string
    reason:
        'overlap' | 'inactive_employee' | 'archived_site' | 'invalid_duration'
}
export type CopyWeekResult = {
    created_shifts: Shift[]
    skipped_shifts: SkippedShift[]
}
export type CopyWeekRequest = {
    site_id?: string
    user_id?: string
    source_start_date: string
    target_start_date: string
}
export type PublishWeekResult = {
    published_count: number
}
export type PublishWeekRequest = {
    site_id?: string
    user_id?: string
    start_date: string
}
export type SiteDocument = {
    id: string
    site_id: string
    site_name: string
    title: string
    file_id: string
    file_name: string
    content_type: string
    size_bytes: number
    created_at: string
}
export type PaginatedSiteDocumentList = {
    results: SiteDocument[]
    next: string | null
}
export type SiteDocumentRequest = {
    site_id: string
    title: string
    file_id: string
}
export type PatchedSiteDocumentRequest = {
    site_id?: string
    title?: string
    file_id?: string
}
export type Site = {
    id: string
    name: string
    lat: number
    lng: number
    radius_m: number
    form_id: string | null
    manager_ids: string[]
    active: boolean
}
export type PaginatedSiteList = {
    results: Site[]
    next: string | null
}
export type SiteRequest = {
    name: string
    lat: number
    lng: number
    radius_m: number
    form_id?: string | null
    manager_ids?: string[]
    active?: boolean
}
export type PatchedSiteRequest = {
    name?: string
    lat?: number
    lng?: number
    radius_m?: number
    form_id?: string | null
    manager_ids?: string[]
    active?: boolean
}
export type SystemStatus = {
    worker_running: boolean
    worker_last_seen_at: string | null
    email_configured: boolean
    sms_configured: boolean
    failing_email_count: number
    failing_sms_count: number
}
export type ChecklistDefinition = {
    text: string
    requires_photo: boolean
}
export type TaskAssignee = {
    id: string
    name: string
    active: boolean
}
export type TaskAssignment = {
    id: string
    title: string
    description: string
    checklist: ChecklistDefinition[]
    reminder_time: string | null
    /** 0 is Monday. Empty for a one-off task. */
    repeat_weekdays: number[]
    /** The due date, or the first date of a repeating task. */
    due_on: string
    end_date: string | null
    assignee_ids: string[]
    assignees: TaskAssignee[]
    site_id: string | null
    site_name: string | null
    stopped_at: string | null
}
export type PaginatedTaskAssignmentList = {
    results: TaskAssignment[]
    next: string | null
}
export type ChecklistDefinitionRequest = {
    text: string
    requires_photo?: boolean
}
export type TaskAssignmentRequest = {
    id?: string
    title: string
    description?: string
    checklist?: ChecklistDefinitionRequest[]
    reminder_time?: string | null
    /** 0 is Monday. Empty for a one-off task. */
    repeat_weekdays?: number[]
    /** The due date, or the first date of a repeating task. */
    due_on: string
    end_date?: string | null
    assignee_ids?: string[]
    site_id?: string | null
}
export type PatchedTaskAssignmentRequest = {
    id?: string
    title?: string
    description?: string
    checklist?: ChecklistDefinitionRequest[]
    reminder_time?: string | null
    /** 0 is Monday. Empty for a one-off task. */
    repeat_weekdays?: number[]
    /** The due date, or the first date of a repeating task. */
    due_on?: string
    end_date?: string | null
    assignee_ids?: string[]
    site_id?: string | null
}
export type ReminderResult = {
    reminded_count: number
}
export type AssignmentReminderRequest = {
    due_on: string
}
export type TaskItemSummary = {
    id: string
    assignment_id: string
    assignee_id: string
    assignee_name: string
    title: string
    due_on: string
    site_id: string | null
    site_name: string | null
    is_repeating: boolean
    is_cancelled: boolean
    status: 'todo' | 'done'
    item_count: number
    done_count: number
    completed_at: string | null
}
export type PaginatedTaskItemSummaryList = {
    results: TaskItemSummary[]
    next: string | null
}
export type ChecklistItem = {
    id: string
    text: string
    requires_photo: boolean
    done: boolean
    latest_event: ChecklistEvent | null
}
export type TaskItem = {
    id: string
    assignment_id: string
    assignee_id: string
    assignee_name: string
    title: string
    due_on: string
    site_id: string | null
    site_name: string | null
    is_repeating: boolean
    is_cancelled: boolean
    status: 'todo' | 'done'
    item_count: number
    done_count: number
    completed_at: string | null
    description: string
    assigned_by_name: string
    reminder_time: string | null
    repeat_weekdays: number[]
    checklist: ChecklistItem[]
    replaced_checklist: ChecklistItem[]
}
export type PaginatedTaskItemList = {
    results: TaskItem[]
    next: string | null
}
export type TaskCounts = {
    done: number
    todo: number
    overdue: number
    missed: number
}
export type TaskBoardAssignment = {
    assignee_count: number
    finished_count: number
    assignment_id: string
    title: string
    is_repeating: boolean
    site_name: string | null
}
export type TaskBoard = {
    date: string
    counts: TaskCounts
    /** The most recent few; counts.overdue is the total. */
    overdue_items: TaskItemSummary[]
    assignments: TaskBoardAssignment[]
}
export type TaskCompletionDay = {
    assignee_count: number
    finished_count: number
    due_on: string
}
export type TaskCompletion = {
    days: TaskCompletionDay[]
}
export type TaskTemplate = {
    id: string
    title: string
    description: string
    checklist: ChecklistDefinition[]
    reminder_time: string | null
    /** 0 is Monday. Empty for a one-off task. */
    repeat_weekdays: number[]
}
export type PaginatedTaskTemplateList = {
    results: TaskTemplate[]
    next: string | null
}
export type TaskTemplateRequest = {
    title: string
    description?: string
    checklist?: ChecklistDefinitionRequest[]
    reminder_time?: string | null
    /** 0 is Monday. Empty for a one-off task. */
    repeat_weekdays?: number[]
}
export type PatchedTaskTemplateRequest = {
    title?: string
    description?: string
    checklist?: ChecklistDefinitionRequest[]
    reminder_time?: string | null
    /** 0 is Monday. Empty for a one-off task. */
    repeat_weekdays?: number[]
}
export type EntryActivityEvent = {
    id: string
    at: string
    kind: 'work' | 'break'
    job_id: string | null
    job_name: string | null
    task_id: string | null
    task_name: string | null
}
export type TaskAllocation = {
    paid_minutes: number
    job_id: string | null
    job_name: string | null
    task_id: string | null
    task_name: string | null
}
export type TimeEntry = {
    id: string
    user_id: string
    user_name: string
    site_id: string
    site_name: string
    shift_id: string | null
    job_id: string | null
    job_name: string | null
    task_id: string | null
    task_name: string | null
    in_event_id: string | null
    out_event_id: string | null
    start: string
    end: string | null
    work_date: string
    status: 'open' | 'submitted' | 'approved' | 'rejected'
    minutes: number
    break_minutes: number
    paid_minutes: number
    flags: (
        | 'outside_fence'
        | 'no_location'
        | 'mock_location'
        | 'late_sync'
        | 'clock_skew'
        | 'left_site'
        | 'tracking_gap'
        | 'missing_clock_out'
        | 'long_break'
        | 'edited'
        | 'event_conflict'
    )[]
    flag_details: FlagDetail[]
    edited_by_id: string | null
    edit_reason: string
    review_comment: string
    updated_at: string
    activity_events: EntryActivityEvent[]
    task_totals: TaskAllocation[]
}
export type PaginatedTimeEntryList = {
    results: TimeEntry[]
    next: string | null
}
export type LocationSample = {
    id: string
    at: string
    lat: number
    lng: number
    accuracy_m: number
    is_mocked: boolean
    distance_m: number
    /** Null if too coarse to tell. */
    inside_fence: boolean | null
}
export type BreakPeriod = {
    start: string
    end: string | null
}
export type OffSitePeriod = {
    start: string
    end: string
    max_distance_m: number
}
export type EntryEvidence = {
    geofence: Geofence
    clock_events: ClockEvent[]
    location_samples: LocationSample[]
    breaks: BreakPeriod[]
    off_site_periods: OffSitePeriod[]
    late_minutes: number
    early_leave_minutes: number
}
export type TimeEntryDetail = {
    id: string
    user_id: string
    user_name: string
    site_id: string
    site_name: string
    shift_id: string | null
    job_id: string | null
    job_name: string | null
    task_id: string | null
    task_name: string | null
    in_event_id: string | null
    out_event_id: string | null
    start: string
    end: string | null
    work_date: string
    status: 'open' | 'submitted' | 'approved' | 'rejected'
    minutes: number
    break_minutes: number
    paid_minutes: number
    flags: (
        | 'outside_fence'
        | 'no_location'
        | 'mock_location'
        | 'late_sync'
        | 'clock_skew'
        | 'left_site'
        | 'tracking_gap'
        | 'missing_clock_out'
        | 'long_break'
        | 'edited'
        | 'event_conflict'
    )[]
    flag_details: FlagDetail[]
    edited_by_id: string | null
    edit_reason: string
    review_comment: string
    updated_at: string
    activity_events: EntryActivityEvent[]
    task_totals: TaskAllocation[]
    evidence: EntryEvidence
}
export type NewTimeEntryRequest = {
    job_id?: string | null
    task_id?: string | null
    user_id: string
    site_id: string
    start: string
    end: string
    break_minutes?: number
    edit_reason: string
    /** A refused clock-in to attach, with its clock-out. */
    in_event_id?: string
}
export type PatchedTimeEntryEditRequest = {
    job_id?: string | null
    task_id?: string | null
    /** The request gets 409 if the entry's updated_at differs. */
    expected_updated_at?: string
    site_id?: string
    start?: string
    end?: string
    break_minutes?: number
    edit_reason?: string
}
export type ExpectedVersionRequest = {
    /** The request gets 409 if the entry's updated_at differs. */
    expected_updated_at?: string
}
export type EntryRejectionRequest = {
    /** The request gets 409 if the entry's updated_at differs. */
    expected_updated_at?: string
    review_comment: string
}
export type EntryReopeningRequest = {
    /** The request gets 409 if the entry's updated_at differs. */
    expected_updated_at?: string
    edit_reason: string
}
export type EntryValues = {
    start: string
    end: string | null
    break_minutes: number
    paid_minutes: number
    status: 'open' | 'submitted' | 'approved' | 'rejected'
    site_name: string
    job_name: string | null
    task_name: string | null
}
export type TimeEntryRevision = {
    id: string
    action:
        | 'added'
        | 'clocked_out'
        | 'closed'
        | 'edited'
        | 'approved'
        | 'rejected'
        | 'reopened'
    author_id: string
    author_name: string
    created_at: string
    reason: string
    old_values: EntryValues | null
    new_values: EntryValues
}
export type PaginatedTimeEntryRevisionList = {
    results: TimeEntryRevision[]
    next: string | null
}
export type SkippedEntry = {
    id: string
    code: string
    detail: string
}
export type BulkApprovalResult = {
    approved_ids: string[]
    skipped_entries: SkippedEntry[]
}
export type EntryVersionRequest = {
    id: string
    expected_updated_at: string
}
export type BulkApprovalRequest = {
    entries: EntryVersionRequest[]
}
export type DailyTotal = {
    /** Of submitted and approved entries. */
    paid_minutes: number
    approved_minutes: number
    submitted_minutes: number
    /** Of submitted entries with no flag. */
    unflagged_minutes: number
    entry_count: number
    open_count: number
    submitted_count: number
    approved_count: number
    rejected_count: number
    /** Submitted entries with a flag. */
    flagged_count: number
    /** Submitted entries with no flag. */
    unflagged_count: number
    date: string
}
export type EmployeeTotal = {
    /** Of submitted and approved entries. */
    paid_minutes: number
    approved_minutes: number
    submitted_minutes: number
    /** Of submitted entries with no flag. */
    unflagged_minutes: number
    entry_count: number
    open_count: number
    submitted_count: number
    approved_count: number
    rejected_count: number
    /** Submitted entries with a flag. */
    flagged_count: number
    /** Submitted entries with no flag. */
    unflagged_count: number
    user_id: string
    user_name: string
}
export type TaskTotal = {
    site_id: string
    site_name: string
    job_id: string | null
    job_name: string | null
    task_id: string | null
    task_name: string | null
    paid_minutes: number
}
export type TimeEntrySummary = {
    /** Of submitted and approved entries. */
    paid_minutes: number
    approved_minutes: number
    submitted_minutes: number
    /** Of submitted entries with no flag. */
    unflagged_minutes: number
    entry_count: number
    open_count: number
    submitted_count: number
    approved_count: number
    rejected_count: number
    /** Submitted entries with a flag. */
    flagged_count: number
    /** Submitted entries with no flag. */
    unflagged_count: number
    daily_totals: DailyTotal[]
    employee_totals: EmployeeTotal[]
    task_totals: TaskTotal[]
}
export type TimezoneList = {
    names: string[]
}
export const {
    useListAcknowledgementsQuery,
    useCreateAcknowledgementMutation,
    useCreateActivityEventMutation,
    useListAlertsQuery,
    useMarkAlertReadMutation,
    useMarkAllAlertsReadMutation,
    useGetUnreadAlertCountQuery,
    useSignInMutation,
    useSignOutMutation,
    useChangePasswordMutation,
    useRequestPasswordResetMutation,
    useConfirmPasswordResetMutation,
    useListChecklistEventsQuery,
    useCreateChecklistEventMutation,
    useCreateClockEventMutation,
    useGetClockEventQuery,
    useListCombinedReportsQuery,
    useCreateCombinedReportMutation,
    useGetCombinedReportQuery,
    useUpdateCombinedReportMutation,
    useGetCompanyQuery,
    useUpdateCompanyMutation,
    useListDailyReportsQuery,
    useCreateDailyReportMutation,
    useGetDailyReportQuery,
    useGetCombineStatusQuery,
    useGetDashboardQuery,
    useRegisterDeviceMutation,
    useUnregisterDeviceMutation,
    useListEmployeesQuery,
    useCreateEmployeeMutation,
    useGetEmployeeQuery,
    useUpdateEmployeeMutation,
    useGetDeactivationPreviewQuery,
    useImportEmployeesMutation,
    useListFormsQuery,
    useCreateFormMutation,
    useGetFormQuery,
    useUpdateFormMutation,
    useGetHealthQuery,
    useListIncidentsQuery,
    useCreateIncidentMutation,
    useGetIncidentQuery,
    useUpdateIncidentMutation,
    useListJobTasksQuery,
    useCreateJobTaskMutation,
    useGetJobTaskQuery,
    useUpdateJobTaskMutation,
    useListJobsQuery,
    useCreateJobMutation,
    useGetJobQuery,
    useUpdateJobMutation,
    useListLeaveRequestsQuery,
    useCreateLeaveRequestMutation,
    useGetLeaveRequestQuery,
    useApproveLeaveRequestMutation,
    useCancelLeaveRequestMutation,
    useDeclineLeaveRequestMutation,
    useWithdrawLeaveRequestMutation,
    useListLicencesQuery,
    useCreateLicenceMutation,
    useGetLicenceQuery,
    useUpdateLicenceMutation,
    useDeleteLicenceMutation,
    useCreateLocationSamplesMutation,
    useGetMeQuery,
    useUpdateMeMutation,
    useRequestEmailChangeMutation,
    useConfirmEmailChangeMutation,
    useRequestMobileChangeMutation,
    useConfirmMobileChangeMutation,
    useUploadMediaMutation,
    useDownloadMediaQuery,
    useListPostsQuery,
    useCreatePostMutation,
    useGetPostQuery,
    useUpdatePostMutation,
    useDeletePostMutation,
    useRemindPostAudienceMutation,
    useGetSignOffsQuery,
    useListRefusedClockEventsQuery,
    useDismissRefusedClockEventMutation,
    useListRemindersQuery,
    useListShiftsQuery,
    useCreateShiftMutation,
    useGetShiftQuery,
    useUpdateShiftMutation,
    useDeleteShiftMutation,
    useBulkCreateShiftsMutation,
    useCopyWeekMutation,
    usePublishWeekMutation,
    useListSiteDocumentsQuery,
    useCreateSiteDocumentMutation,
    useGetSiteDocumentQuery,
    useUpdateSiteDocumentMutation,
    useDeleteSiteDocumentMutation,
    useListSitesQuery,
    useCreateSiteMutation,
    useGetSiteQuery,
    useUpdateSiteMutation,
    useGetSystemStatusQuery,
    useListTaskAssignmentsQuery,
    useCreateTaskAssignmentMutation,
    useGetTaskAssignmentQuery,
    useUpdateTaskAssignmentMutation,
    useRemindTaskAssigneesMutation,
    useStopTaskAssignmentMutation,
    useListTaskItemSummariesQuery,
    useListTaskItemsQuery,
    useGetTaskItemQuery,
    useRemindTaskAssigneeMutation,
    useGetTaskBoardQuery,
    useGetTaskCompletionQuery,
    useListTaskTemplatesQuery,
    useCreateTaskTemplateMutation,
    useGetTaskTemplateQuery,
    useUpdateTaskTemplateMutation,
    useDeleteTaskTemplateMutation,
    useListTimeEntriesQuery,
    useCreateTimeEntryMutation,
    useGetTimeEntryQuery,
    useUpdateTimeEntryMutation,
    useApproveTimeEntryMutation,
    useRejectTimeEntryMutation,
    useReopenTimeEntryMutation,
    useListTimeEntryRevisionsQuery,
    useApproveTimeEntriesMutation,
    useExportTimeEntriesQuery,
    useGetTimeEntrySummaryQuery,
    useListTimezonesQuery,
} = injectedRtkApi
