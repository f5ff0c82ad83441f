from django.urls import path

from shiftpin.accounts import credential_views, views

urlpatterns = [
    path("auth/login", views.SignInView.as_view()),
    path("auth/logout", views.SignOutView.as_view()),
    path("auth/password-change", credential_views.PasswordChangeView.as_view()),
    path("auth/password-reset", credential_views.PasswordResetView.as_view()),
    path("auth/password-reset/confirm", credential_views.PasswordResetConfirmationView.as_view()),
    path("me", views.ProfileView.as_view()),
    path("me/email-change", credential_views.EmailChangeView.as_view()),
    path("me/email-change/confirm", credential_views.EmailChangeConfirmationView.as_view()),
    path("me/mobile-change", credential_views.MobileChangeView.as_view()),
    path("me/mobile-change/confirm", credential_views.MobileChangeConfirmationView.as_view()),
    path("company", views.CompanyView.as_view()),
    path("timezones", views.TimezoneListView.as_view()),
]
