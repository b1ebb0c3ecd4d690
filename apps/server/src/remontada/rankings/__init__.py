"""Season standings, global and category rankings, and rating history."""
