"""Makes the retry of a creating request return the row that its first attempt created."""
