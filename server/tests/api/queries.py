from erstatto_dev.queries import record_queries


def count_read_queries(client, path):
    with record_queries(client.app) as queries:
        assert client.send_request("GET", path).status_code == 200
    return len(queries)
