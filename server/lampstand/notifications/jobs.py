from lampstand.sync.write import Write


def delete_old_notifications(write: Write) -> None:
    pass
