from fastapi import APIRouter

from remontada.auth.dependencies import Caller
from remontada.home import service
from remontada.home.schemas import Home

router = APIRouter(tags=["home"])


@router.get("/home")
def get_home(caller: Caller) -> Home:
    with caller.begin() as context:
        return service.get_home(context)
