"""The rating engine: Elo arithmetic, the ledger of rating changes and its replay."""
