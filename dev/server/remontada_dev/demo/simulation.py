"""Plausible scores: each game goes to the stronger team more often than not."""

from collections.abc import Sequence
from random import Random

from remontada.matches.score import SetGames
from remontada_dev.demo.roster import DemoPlayer

GAME_WIN_CHANCE_PER_LEVEL = 0.05
SUPER_TIE_BREAK_SHARE = 0.4


def simulate_set(random: Random, game_win_chance: float) -> SetGames:
    games_a = games_b = 0
    while max(games_a, games_b) < 7 and (max(games_a, games_b) < 6 or abs(games_a - games_b) < 2):
        if random.random() < game_win_chance:
            games_a += 1
        else:
            games_b += 1
    return games_a, games_b


def simulate_score(random: Random, lineup: Sequence[DemoPlayer]) -> list[SetGames]:
    level_difference = lineup[0].level + lineup[1].level - lineup[2].level - lineup[3].level
    game_win_chance = 0.5 + level_difference * GAME_WIN_CHANCE_PER_LEVEL
    sets = [simulate_set(random, game_win_chance) for _ in range(2)]
    if sum(games_a > games_b for games_a, games_b in sets) != 1:
        return sets
    if random.random() < SUPER_TIE_BREAK_SHARE:
        return [*sets, (1, 0) if random.random() < game_win_chance else (0, 1)]
    return [*sets, simulate_set(random, game_win_chance)]
