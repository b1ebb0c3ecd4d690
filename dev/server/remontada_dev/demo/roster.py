"""The demo's clubs, players and leagues. The ID token `dev:<name>` signs in as a player."""

from dataclasses import dataclass

from remontada.leagues.models import LeagueVisibility
from remontada.players.models import Hand, PlayingStyle
from remontada.ratings.scopes import Category


@dataclass(frozen=True)
class DemoPlayer:
    name: str
    level: float
    style: PlayingStyle
    club_name: str
    hand: Hand = Hand.RIGHT


@dataclass(frozen=True, kw_only=True)
class DemoLeague:
    """The first of `members` is the admin."""

    name: str
    category: Category
    club_name: str
    members: tuple[DemoPlayer, ...]
    visibility: LeagueVisibility = LeagueVisibility.PRIVATE
    requires_approval: bool = False


NORTE = "Pádel Norte"
RIBERA = "Club La Ribera"
CHAMARTIN = "Indoor Chamartín"
TURIA = "Pádel Turia"

CITIES_BY_CLUB_NAME = {
    NORTE: "Madrid",
    RIBERA: "Madrid",
    CHAMARTIN: "Madrid",
    TURIA: "Valencia",
    "Club de Pádel Triana": "Sevilla",
    "La Bandeja Indoor": "Barcelona",
    "Pádel Costa del Sol": "Málaga",
    "Nervión Pádel": "Bilbao",
}

LUCIA = DemoPlayer("Lucía Ortega", 4.5, PlayingStyle.BACKHAND, NORTE)
MARCO = DemoPlayer("Marco Peña", 5.0, PlayingStyle.BACKHAND, NORTE)
SARA = DemoPlayer("Sara Núñez", 4.0, PlayingStyle.DRIVE, NORTE, Hand.LEFT)
DIEGO = DemoPlayer("Diego Ríos", 3.5, PlayingStyle.BOTH, RIBERA)
ANA = DemoPlayer("Ana Beltrán", 4.0, PlayingStyle.DRIVE, NORTE)
IKER = DemoPlayer("Iker Soto", 3.5, PlayingStyle.BACKHAND, CHAMARTIN)
NORA = DemoPlayer("Nora Vidal", 3.0, PlayingStyle.DRIVE, RIBERA)
PABLO = DemoPlayer("Pablo Muñoz", 3.0, PlayingStyle.DRIVE, NORTE, Hand.LEFT)
ELENA = DemoPlayer("Elena Castro", 4.0, PlayingStyle.BOTH, CHAMARTIN)
HUGO = DemoPlayer("Hugo Ferrer", 4.5, PlayingStyle.BACKHAND, CHAMARTIN)
CARMEN = DemoPlayer("Carmen Ibáñez", 3.5, PlayingStyle.DRIVE, CHAMARTIN)
RAUL = DemoPlayer("Raúl Medina", 2.5, PlayingStyle.BOTH, CHAMARTIN)
MARTA = DemoPlayer("Marta Gil", 3.0, PlayingStyle.DRIVE, RIBERA)
ALVARO = DemoPlayer("Álvaro Serrano", 5.5, PlayingStyle.BACKHAND, RIBERA)
JAVIER = DemoPlayer("Javier Lozano", 4.0, PlayingStyle.DRIVE, RIBERA, Hand.LEFT)
SERGIO = DemoPlayer("Sergio Campos", 3.5, PlayingStyle.BOTH, RIBERA)
ADRIAN = DemoPlayer("Adrián Rubio", 4.5, PlayingStyle.BACKHAND, NORTE)
PAULA = DemoPlayer("Paula Marín", 4.5, PlayingStyle.BACKHAND, TURIA)
IRENE = DemoPlayer("Irene Navarro", 3.5, PlayingStyle.DRIVE, TURIA)
CLARA = DemoPlayer("Clara Fuentes", 3.0, PlayingStyle.BOTH, TURIA)
INMA = DemoPlayer("Inmaculada Fernández de Castro", 4.0, PlayingStyle.DRIVE, TURIA)

PLAYERS = (
    *(LUCIA, MARCO, SARA, DIEGO, ANA, IKER, NORA, PABLO, ELENA, HUGO, CARMEN),
    *(RAUL, MARTA, ALVARO, JAVIER, SERGIO, ADRIAN, PAULA, IRENE, CLARA, INMA),
)

GUEST = DemoPlayer("Toni", 3.0, PlayingStyle.BOTH, NORTE)

THURSDAY_CREW = DemoLeague(
    name="Thursday Crew",
    category=Category.OPEN,
    club_name=NORTE,
    members=(LUCIA, MARCO, SARA, DIEGO, ANA, IKER, NORA, PABLO),
)
OFFICE_LEAGUE = DemoLeague(
    name="Office League",
    category=Category.MIXED,
    club_name=CHAMARTIN,
    members=(ELENA, HUGO, LUCIA, IKER, CARMEN, RAUL, MARTA, DIEGO),
)
NORTE_LEAGUE = DemoLeague(
    name="Liga Pádel Norte",
    category=Category.OPEN,
    club_name=NORTE,
    members=(LUCIA, ADRIAN, ANA, MARCO, JAVIER),
    visibility=LeagueVisibility.PUBLIC,
    requires_approval=True,
)
RIBERA_LEAGUE = DemoLeague(
    name="Ranking La Ribera",
    category=Category.MEN,
    club_name=RIBERA,
    members=(ALVARO, JAVIER, SERGIO, DIEGO, ADRIAN),
    visibility=LeagueVisibility.PUBLIC,
    requires_approval=True,
)
TURIA_LEAGUE = DemoLeague(
    name="Liga Femenina Turia",
    category=Category.WOMEN,
    club_name=TURIA,
    members=(PAULA, IRENE, CLARA, INMA),
    visibility=LeagueVisibility.PUBLIC,
)

LEAGUES = (THURSDAY_CREW, OFFICE_LEAGUE, NORTE_LEAGUE, RIBERA_LEAGUE, TURIA_LEAGUE)

FRIENDSHIPS = (
    *((LUCIA, friend) for friend in (MARCO, SARA, DIEGO, ANA, IKER, NORA)),
    *((MARCO, friend) for friend in (SARA, DIEGO, ALVARO)),
    (SARA, DIEGO),
    (SARA, ANA),
    (IKER, NORA),
)
