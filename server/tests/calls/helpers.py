from tests.helpers import read_json

CALL_ID = "call-1"
OFFER_SDP = "v=0\r\ns=offer\r\n"
ANSWER_SDP = "v=0\r\ns=answer\r\n"


def send_offer(device, conversation_id, *, call_id=CALL_ID, kind="voice"):
    device.send_frame(
        "call.offer", callId=call_id, conversationId=conversation_id, kind=kind, sdp=OFFER_SDP
    )


def send_answer(device, device_id="phone"):
    device.send_frame("call.answer", callId=CALL_ID, deviceId=device_id, sdp=ANSWER_SDP)


def build_candidate(name):
    return {"candidate": name, "sdpMid": "0", "sdpMLineIndex": 0}


def send_candidate(device, name):
    device.send_frame("call.candidate", callId=CALL_ID, candidate=build_candidate(name))


def take_outcome(device):
    return device.take_event("call.ended")["outcome"]


def get_current_call(client, user):
    return read_json(client.get("/calls/current", headers=user.headers))["call"]


def get_ice_servers(client, user, conversation_id):
    return client.get(f"/conversations/{conversation_id}/ice-servers", headers=user.headers)
