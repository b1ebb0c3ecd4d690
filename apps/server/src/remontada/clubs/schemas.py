from typing import Annotated

from pydantic import StringConstraints

from remontada.clubs.summaries import ClubSummary
from remontada.core.pagination import Page
from remontada.core.schemas import ApiModel
from remontada.core.text import CityName, ClubName

# ISO 3166-1 alpha-2, which the app shows in the player's language.
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]


class CreateClubRequest(ApiModel):
    name: ClubName
    city: CityName
    country: CountryCode


class ClubPage(Page[ClubSummary]):
    pass
