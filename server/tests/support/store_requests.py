PRODUCT_ID = "umbral_premium_monthly"
APP_ID = "com.example.umbral"
PURCHASE_TOKEN = "2000000123456789"


async def put_purchase(client, account, store_name, purchase_token=PURCHASE_TOKEN):
    body = {"store": store_name, "purchaseToken": purchase_token}
    return await client.put("/account/subscription", json=body, headers=account.headers)


async def get_entitlement(client, account):
    return (await client.get("/account", headers=account.headers)).json()["entitlement"]
