from django.urls import path

from shiftpin.accounts.views import CompanyView, ProfileView, SignInView, SignOutView

urlpatterns = [
    path("auth/login", SignInView.as_view()),
    path("auth/logout", SignOutView.as_view()),
    path("me", ProfileView.as_view()),
    path("company", CompanyView.as_view()),
]
