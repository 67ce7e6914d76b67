"""Machine translation of users' text, through one cache.

Other packages store only originals, and call `service.load_translations` to build a response.
It never waits for the translator: a text that is not cached is `pending`, and its reader gets a
`translation.updated` event with the result, and another if a failed translation succeeds later.
"""
