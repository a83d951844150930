from lampstand.sync.write import Write


def extend_repeating_slots(write: Write) -> None:
    pass
