"""Signalling of voice and video calls. The media flows between the devices, or through coturn.

An event reaches every device of its user. A device ignores any `callId` that it is not handling,
except in `call.incoming`. Each side builds its peer connection from
`GET /conversations/{id}/ice-servers`.

    caller                        server                        callee
    call.offer     ->
                   <- call.ringing        call.incoming  ->
    call.candidate ->     (stored until the answer)
                                                         <- call.answer
                   <- call.answered       call.answered  ->
                   <- call.candidate      call.candidate ->     (stored ones first)
    call.media     ->                     call.media     ->     (either direction)
                   <- call.ping           call.ping      ->     (every 10 s)
    call.pong      ->                                    <- call.pong
    call.hangup    ->                                           (either side)
                   <- call.ended          call.ended     ->
                   <- message.new         message.new    ->     (the entry in the thread)

Offer: the caller generates `callId`, so candidates may follow the offer at once, but not precede
it. No track is added later: negotiate audio and video in every call, and switch the camera with
`replaceTrack`. A refusal is an `error` event with the frame's `frameId`: `call_not_allowed`,
`user_blocked`, `recipient_unavailable`, `message_rate_limited` or `already_in_call`. The last also
answers the later of two users who call each other at once; that user gets `call.incoming` too.
If the callee is in another call, the answer is `call.ended` with the outcome `busy`. Only the
session that is in a call can replace it by calling again, as it does after an app restart.

Answer: `call.answered` repeats the `deviceId` of the accepted answer. Any other device of the
callee stops ringing and sends no hang-up, even if it has sent an answer of its own. Candidates are
delivered only after the answer, so neither side needs to buffer them.

Restart: when the media is interrupted, as after a change of network, the caller sends
`call.restart` with an ICE-restart offer, and the callee replies `call.restart` with its answer and
the same `restartNumber`. New candidates follow. The server only relays these two frames, so the
caller offers again at each `call.ping` and after each reconnection, until the media flows.

End: `call.decline` ends only a ringing call. `call.hangup` ends any call: `cancelled` or `declined`
while it rings, `completed` afterwards. The server ends a call with `no_answer` after 45 s of
ringing, and with `connection_lost` when a side has sent no `call.pong` for 45 s. The server asks
for the pong because a phone suspends an app's timers in the background. Any frame for an ended
call is answered with `call.ended` again. An accepted call ends as `failed`, without a duration,
unless a pong or a hang-up has reported `hasConnected`.

Reconnection: after every `auth.ok`, `GET /calls/current` returns the user's ringing or active call
with everything that the events carried. Ring if it is incoming and not answered. If it is not the
call that the device is handling, that call has ended. Every frame may be resent safely.
"""
