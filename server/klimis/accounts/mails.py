from klimis.localization import Language, translate_message
from klimis.mail import Mail


def build_mail(language: Language, template: str, *, recipient: str, **values: str) -> Mail:
    """Fill the catalog's `mail.<template>.subject` and `mail.<template>.body`.

    Values appear only in the body, each on one line, so a name can neither add a header nor pose
    as the line that holds the code.
    """
    single_line_values = {name: " ".join(value.split()) for name, value in values.items()}
    return Mail(
        recipient=recipient,
        subject=translate_message(language, f"mail.{template}.subject"),
        body=translate_message(
            language, f"mail.{template}.body", email=recipient, **single_line_values
        ),
    )
