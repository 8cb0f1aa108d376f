"""Without a timeout, a call to a Redis server that hangs never returns."""

REDIS_TIMEOUT_SECONDS = 1
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": REDIS_TIMEOUT_SECONDS, "socket_timeout": REDIS_TIMEOUT_SECONDS}
