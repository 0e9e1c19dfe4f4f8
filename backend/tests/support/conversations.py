import uuid


def open_direct_conversation(client, friend):
    return client.put(f"/conversations/direct/{friend.id}").json["id"]


def create_group(client, *friends):
    body = {"name": "Night haulers", "memberIds": [friend.id for friend in friends]}
    return client.post("/conversations", json=body).json["id"]


def build_message(body="Hello", **fields):
    return {"clientId": uuid.uuid4().hex, "body": body, **fields}


def post_message(client, conversation_id, body="Hello", **fields):
    path = f"/conversations/{conversation_id}/messages"
    return client.post(path, json=build_message(body, **fields))


def get_messages(client, conversation_id, **parameters):
    return client.get(f"/conversations/{conversation_id}/messages", query_string=parameters)


def list_bodies(response):
    return [message["body"] for message in response.json["items"]]
