"""Matches and the lifecycle of a result, from logging to confirmation or deletion."""
