"""Logging. Each line carries the request's id, and never a secret or a customer's details."""

import logging
import traceback
from contextvars import ContextVar

logger = logging.getLogger("klimis")
current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


def attach_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(
        logging.Formatter("%(asctime)s %(levelname)s request_id=%(request_id)s %(message)s")
    )
    logger.handlers = [handler]
    logger.addFilter(attach_request_id)
    logger.setLevel(level)
    # RequestLogMiddleware replaces this log, which has query strings and no request id.
    logging.getLogger("uvicorn.access").disabled = True


def log_exception(event: str, error: BaseException) -> None:
    """Log the type and stack of `error`, but not its message, which can quote stored values."""
    cause = error.__cause__
    logger.error(
        "%s: error_type=%s cause_type=%s\n%s",
        event,
        type(error).__qualname__,
        cause and type(cause).__qualname__,
        "".join(traceback.format_tb(error.__traceback__)),
    )
