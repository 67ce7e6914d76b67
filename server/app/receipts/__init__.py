"""The QR and cash payments of a user, with their lessons and refunds."""
