from tests.support import read_json


async def list_usernames(user, path, **params):
    body = read_json(await user.get(path, params=params))
    return [item["username"] for item in (body["items"] if "items" in body else body)]
