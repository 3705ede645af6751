"""Rules that give a word with several meanings the one that it has beside its neighbors."""
