from lampstand.sync.write import Write


def delete_expired_notices(write: Write) -> None:
    pass
