import gc
import sys

YOUNG_OBJECT_THRESHOLD = 20_000
THREAD_SWITCH_INTERVAL_SECONDS = 0.001


def tune_interpreter() -> None:
    """Shorten the pauses of an API worker. Call it once, after creating the application."""
    # A full collection otherwise stops every request while it scans the imported modules.
    gc.freeze()
    # At the default of 700, building one page starts several collections.
    gc.set_threshold(YOUNG_OBJECT_THRESHOLD)
    # A request waits for the GIL after each query: by default 5 ms, if a replay or import has it.
    # Below 1 ms, the additional context switches reduce throughput.
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
