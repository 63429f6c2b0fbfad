EMAIL = "ana@example.com"
PASSWORD = "correct horse battery"


async def post_code_request(client, email=EMAIL, locale="en"):
    return await client.post("/auth/request-code", json={"email": email, "locale": locale})


def build_verify_body(**fields):
    return {"email": EMAIL, "birthYear": 1990, "locale": "en", "timeZone": "UTC"} | fields


async def post_verify(client, **fields):
    return await client.post("/auth/verify", json=build_verify_body(**fields))


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"
