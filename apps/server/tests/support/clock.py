from datetime import timedelta

import time_machine

from remontada.core.clock import get_current_time


def advance_time(**duration):
    """Move the clock for a block: `with advance_time(hours=72): ...`."""
    return time_machine.travel(get_current_time() + timedelta(**duration))
