from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
