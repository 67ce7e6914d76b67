"""Conversations and messages.

Sending: the app keeps a message in its outbox and sends `message.send` until a `message.new` with
the same `clientMessageId` arrives. A resend is acknowledged again and never stored twice. To keep
the order, the app sends the next message only after that acknowledgement. A refusal is an `error`
event with the frame's `frameId`: `message_rate_limited` (see `retryAfterSeconds`) and
`service_unavailable` are temporary, and every other code is final.

Receiving: `sequence` counts a conversation's messages from 1 without gaps. Events may repeat or
arrive out of order, so the app merges by `sequence`. After a reconnection or a gap it reloads the
pages that it shows, which also renews their translations and attachment URLs.
"""
