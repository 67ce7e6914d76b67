"""PromptPay payments and the bank transfers that settle them."""
