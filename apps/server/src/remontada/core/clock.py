from datetime import UTC, datetime
from time import time


def get_current_time() -> datetime:
    """Return the current instant in UTC. Queries use this too, so that tests control one clock."""
    return datetime.fromtimestamp(time(), UTC)
