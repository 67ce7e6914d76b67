from fastapi import APIRouter

from app.auth.dependencies import CurrentUser
from app.calls.schemas import CurrentCall, IceConfiguration
from app.calls.turn import list_ice_servers
from app.calls.views import find_current_call
from app.dependencies import ConversationIdPath, TransactionDep

router = APIRouter(tags=["calls"])


@router.get("/calls/current")
def get_current_call(user: CurrentUser, transaction: TransactionDep) -> CurrentCall:
    """The user's ringing or active call, for an app whose socket has just connected."""
    return CurrentCall(call=find_current_call(transaction, user.id))


@router.get("/conversations/{conversationId}/ice-servers")
def get_ice_configuration(
    user: CurrentUser, transaction: TransactionDep, conversation_id: ConversationIdPath
) -> IceConfiguration:
    return IceConfiguration(ice_servers=list_ice_servers(transaction, user, conversation_id))
