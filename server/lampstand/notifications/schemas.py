from lampstand.schemas import ResponseModel


class NotificationCollections(ResponseModel):
    pass
