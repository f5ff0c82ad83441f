import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "auth",
  "company",
  "devices",
  "forms",
  "health",
  "job-tasks",
  "jobs",
  "me",
  "media",
  "sites",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      getCompany: build.query<GetCompanyApiResponse, GetCompanyApiArg>({
        query: () => ({ url: `/company` }),
        providesTags: ["company"],
      }),
      updateCompany: build.mutation<
        UpdateCompanyApiResponse,
        UpdateCompanyApiArg
      >({
        query: (queryArg) => ({
          url: `/company`,
          method: "PATCH",
          body: queryArg.patchedCompanyRequest,
        }),
        invalidatesTags: ["company"],
      }),
      registerDevice: build.mutation<
        RegisterDeviceApiResponse,
        RegisterDeviceApiArg
      >({
        query: (queryArg) => ({
          url: `/devices`,
          method: "POST",
          body: queryArg.deviceRequest,
        }),
        invalidatesTags: ["devices"],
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
        providesTags: ["forms"],
      }),
      createForm: build.mutation<CreateFormApiResponse, CreateFormApiArg>({
        query: (queryArg) => ({
          url: `/forms`,
          method: "POST",
          body: queryArg.formRequest,
        }),
        invalidatesTags: ["forms"],
      }),
      getForm: build.query<GetFormApiResponse, GetFormApiArg>({
        query: (queryArg) => ({ url: `/forms/${queryArg.id}` }),
        providesTags: ["forms"],
      }),
      updateForm: build.mutation<UpdateFormApiResponse, UpdateFormApiArg>({
        query: (queryArg) => ({
          url: `/forms/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedFormRequest,
        }),
        invalidatesTags: ["forms"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      listJobTasks: build.query<ListJobTasksApiResponse, ListJobTasksApiArg>({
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
        providesTags: ["job-tasks"],
      }),
      createJobTask: build.mutation<
        CreateJobTaskApiResponse,
        CreateJobTaskApiArg
      >({
        query: (queryArg) => ({
          url: `/job-tasks`,
          method: "POST",
          body: queryArg.jobTaskRequest,
        }),
        invalidatesTags: ["job-tasks"],
      }),
      getJobTask: build.query<GetJobTaskApiResponse, GetJobTaskApiArg>({
        query: (queryArg) => ({ url: `/job-tasks/${queryArg.id}` }),
        providesTags: ["job-tasks"],
      }),
      updateJobTask: build.mutation<
        UpdateJobTaskApiResponse,
        UpdateJobTaskApiArg
      >({
        query: (queryArg) => ({
          url: `/job-tasks/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedJobTaskRequest,
        }),
        invalidatesTags: ["job-tasks"],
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
        providesTags: ["jobs"],
      }),
      createJob: build.mutation<CreateJobApiResponse, CreateJobApiArg>({
        query: (queryArg) => ({
          url: `/jobs`,
          method: "POST",
          body: queryArg.jobRequest,
        }),
        invalidatesTags: ["jobs"],
      }),
      getJob: build.query<GetJobApiResponse, GetJobApiArg>({
        query: (queryArg) => ({ url: `/jobs/${queryArg.id}` }),
        providesTags: ["jobs"],
      }),
      updateJob: build.mutation<UpdateJobApiResponse, UpdateJobApiArg>({
        query: (queryArg) => ({
          url: `/jobs/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedJobRequest,
        }),
        invalidatesTags: ["jobs"],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["me"],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.patchedProfileRequest,
        }),
        invalidatesTags: ["me"],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.mediaUploadRequest,
        }),
        invalidatesTags: ["media"],
      }),
      downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>(
        {
          query: (queryArg) => ({ url: `/media/${queryArg.id}` }),
          providesTags: ["media"],
        },
      ),
      listSites: build.query<ListSitesApiResponse, ListSitesApiArg>({
        query: (queryArg) => ({
          url: `/sites`,
          params: {
            active: queryArg.active,
            cursor: queryArg.cursor,
            page_size: queryArg.pageSize,
          },
        }),
        providesTags: ["sites"],
      }),
      createSite: build.mutation<CreateSiteApiResponse, CreateSiteApiArg>({
        query: (queryArg) => ({
          url: `/sites`,
          method: "POST",
          body: queryArg.siteRequest,
        }),
        invalidatesTags: ["sites"],
      }),
      getSite: build.query<GetSiteApiResponse, GetSiteApiArg>({
        query: (queryArg) => ({ url: `/sites/${queryArg.id}` }),
        providesTags: ["sites"],
      }),
      updateSite: build.mutation<UpdateSiteApiResponse, UpdateSiteApiArg>({
        query: (queryArg) => ({
          url: `/sites/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.patchedSiteRequest,
        }),
        invalidatesTags: ["sites"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type SignInApiResponse = /** status 200  */ Session;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetCompanyApiResponse = /** status 200  */ Company;
export type GetCompanyApiArg = void;
export type UpdateCompanyApiResponse = /** status 200  */ Company;
export type UpdateCompanyApiArg = {
  patchedCompanyRequest: PatchedCompanyRequest;
};
export type RegisterDeviceApiResponse = /** status 200  */ Device;
export type RegisterDeviceApiArg = {
  deviceRequest: DeviceRequest;
};
export type ListFormsApiResponse = /** status 200  */ PaginatedFormList;
export type ListFormsApiArg = {
  active?: boolean;
  cursor?: string;
  pageSize?: number;
};
export type CreateFormApiResponse = /** status 201  */ Form;
export type CreateFormApiArg = {
  formRequest: FormRequest;
};
export type GetFormApiResponse = /** status 200  */ Form;
export type GetFormApiArg = {
  id: string;
};
export type UpdateFormApiResponse = /** status 200  */ Form;
export type UpdateFormApiArg = {
  id: string;
  patchedFormRequest: PatchedFormRequest;
};
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type ListJobTasksApiResponse = /** status 200  */ PaginatedJobTaskList;
export type ListJobTasksApiArg = {
  active?: boolean;
  cursor?: string;
  jobId?: string;
  pageSize?: number;
  siteId?: string;
};
export type CreateJobTaskApiResponse = /** status 201  */ JobTask;
export type CreateJobTaskApiArg = {
  jobTaskRequest: JobTaskRequest;
};
export type GetJobTaskApiResponse = /** status 200  */ JobTask;
export type GetJobTaskApiArg = {
  id: string;
};
export type UpdateJobTaskApiResponse = /** status 200  */ JobTask;
export type UpdateJobTaskApiArg = {
  id: string;
  patchedJobTaskRequest: PatchedJobTaskRequest;
};
export type ListJobsApiResponse = /** status 200  */ PaginatedJobList;
export type ListJobsApiArg = {
  active?: boolean;
  cursor?: string;
  pageSize?: number;
  siteId?: string;
};
export type CreateJobApiResponse = /** status 201  */ Job;
export type CreateJobApiArg = {
  jobRequest: JobRequest;
};
export type GetJobApiResponse = /** status 200  */ Job;
export type GetJobApiArg = {
  id: string;
};
export type UpdateJobApiResponse = /** status 200  */ Job;
export type UpdateJobApiArg = {
  id: string;
  patchedJobRequest: PatchedJobRequest;
};
export type GetMeApiResponse = /** status 200  */ Profile;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200  */ Profile;
export type UpdateMeApiArg = {
  patchedProfileRequest: PatchedProfileRequest;
};
export type UploadMediaApiResponse =
  /** status 200  */ MediaFile | /** status 201  */ MediaFile;
export type UploadMediaApiArg = {
  mediaUploadRequest: MediaUploadRequest;
};
export type DownloadMediaApiResponse = /** status 200  */ Blob;
export type DownloadMediaApiArg = {
  id: string;
};
export type ListSitesApiResponse = /** status 200  */ PaginatedSiteList;
export type ListSitesApiArg = {
  active?: boolean;
  cursor?: string;
  pageSize?: number;
};
export type CreateSiteApiResponse = /** status 201  */ Site;
export type CreateSiteApiArg = {
  siteRequest: SiteRequest;
};
export type GetSiteApiResponse = /** status 200  */ Site;
export type GetSiteApiArg = {
  id: string;
};
export type UpdateSiteApiResponse = /** status 200  */ Site;
export type UpdateSiteApiArg = {
  id: string;
  patchedSiteRequest: PatchedSiteRequest;
};
export type Profile = {
  id: string;
  role: "admin" | "employee";
  name: string;
  email: string;
  mobile: string;
  employee_number: string;
  is_subcontractor: boolean;
  subcontractor_company: string;
  active: boolean;
  company_id: string;
  photo_id: string | null;
  language: "en" | "es";
};
export type Company = {
  id: string;
  name: string;
  timezone: string;
  /** 0 is Monday. */
  first_weekday: number;
  late_grace_min: number;
  always_send_shift_reminders: boolean;
};
export type Session = {
  token: string;
  company_name: string;
  role: "admin" | "employee";
  user: Profile;
  company: Company;
};
export type ErrorResponse = {
  type: "validation_error" | "client_error" | "server_error";
  errors: {
    code: string;
    detail: string;
    attr: string | null;
  }[];
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type PatchedCompanyRequest = {
  name?: string;
  timezone?: string;
  /** 0 is Monday. */
  first_weekday?: number;
  late_grace_min?: number;
  always_send_shift_reminders?: boolean;
};
export type Device = {
  token: string;
  notifications_enabled: boolean;
  reminder_keys: string[];
};
export type DeviceRequest = {
  token: string;
  notifications_enabled: boolean;
  reminder_keys: string[];
};
export type FormField = {
  key: string;
  label: string;
  type: "text" | "number" | "yes_no" | "choice" | "photo";
  required: boolean;
  choices: string[];
};
export type Form = {
  id: string;
  name: string;
  active: boolean;
  version_id: string;
  site_ids: string[];
  fields: FormField[];
};
export type PaginatedFormList = {
  results: Form[];
  next: string | null;
};
export type FormFieldRequest = {
  key: string;
  label: string;
  type: "text" | "number" | "yes_no" | "choice" | "photo";
  required?: boolean;
  choices?: string[];
};
export type FormRequest = {
  name: string;
  active?: boolean;
  site_ids?: string[];
  fields: FormFieldRequest[];
};
export type PatchedFormRequest = {
  name?: string;
  active?: boolean;
  site_ids?: string[];
  fields?: FormFieldRequest[];
};
export type JobTask = {
  id: string;
  job_id: string;
  name: string;
  active: boolean;
};
export type PaginatedJobTaskList = {
  results: JobTask[];
  next: string | null;
};
export type JobTaskRequest = {
  job_id: string;
  name: string;
  active?: boolean;
};
export type PatchedJobTaskRequest = {
  job_id?: string;
  name?: string;
  active?: boolean;
};
export type Job = {
  id: string;
  site_id: string;
  site_name: string;
  name: string;
  active: boolean;
};
export type PaginatedJobList = {
  results: Job[];
  next: string | null;
};
export type JobRequest = {
  site_id: string;
  name: string;
  active?: boolean;
};
export type PatchedJobRequest = {
  site_id?: string;
  name?: string;
  active?: boolean;
};
export type PatchedProfileRequest = {
  photo_id?: string | null;
  language?: "en" | "es";
};
export type MediaFile = {
  id: string;
  url: string;
  file_name: string;
  content_type: string;
  size_bytes: number;
};
export type MediaUploadRequest = {
  id: string;
  file: Blob;
};
export type Site = {
  id: string;
  name: string;
  lat: number;
  lng: number;
  radius_m: number;
  form_id: string | null;
  manager_ids: string[];
  active: boolean;
};
export type PaginatedSiteList = {
  results: Site[];
  next: string | null;
};
export type SiteRequest = {
  name: string;
  lat: number;
  lng: number;
  radius_m: number;
  form_id?: string | null;
  manager_ids?: string[];
  active?: boolean;
};
export type PatchedSiteRequest = {
  name?: string;
  lat?: number;
  lng?: number;
  radius_m?: number;
  form_id?: string | null;
  manager_ids?: string[];
  active?: boolean;
};
export const {
  useSignInMutation,
  useSignOutMutation,
  useGetCompanyQuery,
  useUpdateCompanyMutation,
  useRegisterDeviceMutation,
  useListFormsQuery,
  useCreateFormMutation,
  useGetFormQuery,
  useUpdateFormMutation,
  useGetHealthQuery,
  useListJobTasksQuery,
  useCreateJobTaskMutation,
  useGetJobTaskQuery,
  useUpdateJobTaskMutation,
  useListJobsQuery,
  useCreateJobMutation,
  useGetJobQuery,
  useUpdateJobMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useUploadMediaMutation,
  useDownloadMediaQuery,
  useListSitesQuery,
  useCreateSiteMutation,
  useGetSiteQuery,
  useUpdateSiteMutation,
} = injectedRtkApi;
