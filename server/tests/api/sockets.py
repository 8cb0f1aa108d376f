from erstatto.core.dependencies import EXTENSION_NAME


def connect_socket(app, auth):
    return app.extensions[EXTENSION_NAME].socket_server.test_client(app, auth=auth)


def list_events(socket):
    """Return the events since the last call."""
    return [(event["name"], *event["args"]) for event in socket.get_received()]
