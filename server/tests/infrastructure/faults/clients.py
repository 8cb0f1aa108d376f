"""The clients of tests.api, over HTTP."""

import psycopg
from werkzeug import Response

from tests.api.filer import Filer
from tests.api.staff import Agent
from tests.infrastructure.remote_clients import RemoteUser


def execute_sql(cluster, statement, *parameters):
    with psycopg.connect(cluster.environment["DATABASE_URL"]) as connection:
        connection.execute(statement, parameters)


class HttpClient:
    """A new account."""

    def __init__(self, api_url):
        self.user = RemoteUser.sign_up(api_url)

    def send_request(self, method, path, body=None):
        response = self.user.send_request(method, path, body)
        return Response(response.content, response.status_code, content_type=response.headers["Content-Type"])


class HttpFiler(HttpClient, Filer):
    pass


class HttpAgent(HttpClient, Agent):
    def __init__(self, cluster, api_url):
        super().__init__(api_url)
        execute_sql(cluster, "UPDATE users SET role = 'agent' WHERE id = %s", self.user.id)
