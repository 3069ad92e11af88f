from klimis.schemas import ApiModel


class AuthenticationMessage(ApiModel):
    """A client's first message. A token in the URL would reach the logs of proxies."""

    access_token: str
