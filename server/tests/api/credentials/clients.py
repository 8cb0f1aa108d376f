import re

from tests.api.filer import PASSWORD, ApiClient

EMAIL = "filer@example.org"
NEW_PASSWORD = "a new long password"


def log_in(app, email=EMAIL, password=PASSWORD, **fields):
    return app.test_client().post("/auth/login", json={"email": email, "password": password} | fields)


def add_device(app, **fields):
    return ApiClient(app, log_in(app, **fields).json)


def is_signed_in(api_client):
    return api_client.send_request("GET", "/me").status_code == 200


def read_code(mail_outbox):
    return re.search(r"\d{4} \d{4}", mail_outbox.messages[-1].body).group()


def create_wrong_code(code):
    return code[:-1] + str((int(code[-1]) + 1) % 10)


def request_reset(app, email=EMAIL):
    return app.test_client().post("/auth/password-reset", json={"email": email})


def confirm_reset(app, code, email=EMAIL, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return app.test_client().post("/auth/password-reset/confirm", json=body)


def change_password(api_client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return api_client.send_request("PUT", "/me/password", body)
