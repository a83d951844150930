from lampstand.sync.write import Write


def send_automatic_reminders(write: Write) -> None:
    pass
