"""Changes of status: who may make them, their locks and their deadlines."""
