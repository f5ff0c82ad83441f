from collections.abc import Callable
from typing import TypeVar

FunctionT = TypeVar("FunctionT", bound=Callable[[], object])

interval_seconds_by_task: dict[Callable[[], object], float] = {}


def periodic_task(*, interval_seconds: float) -> Callable[[FunctionT], FunctionT]:
    """Have the worker call a function of an app's `tasks.py` every `interval_seconds`.

    The function must be idempotent: a crash repeats it, and several workers can run it at once.
    """

    def register_task(function: FunctionT) -> FunctionT:
        interval_seconds_by_task[function] = interval_seconds
        return function

    return register_task
