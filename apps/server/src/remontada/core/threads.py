from collections.abc import Awaitable, Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from fastapi.concurrency import run_in_threadpool

ParametersT = ParamSpec("ParametersT")
ResponseT = TypeVar("ResponseT")


def dispatch_once(
    handler: Callable[ParametersT, ResponseT],
) -> Callable[ParametersT, Awaitable[ResponseT]]:
    """Run a frequently called handler with one dispatch to the thread pool.

    For a synchronous handler, FastAPI dispatches again to validate the response. That costs more
    than the validation, which is a type check when the handler returns the declared model.
    """

    @wraps(handler)
    async def run_handler(*args: ParametersT.args, **kwargs: ParametersT.kwargs) -> ResponseT:
        return await run_in_threadpool(handler, *args, **kwargs)

    return run_handler
