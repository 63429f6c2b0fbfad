"""The emails that carry a one-time code, in every supported language."""

from dataclasses import dataclass

from fastapi import BackgroundTasks

from app.auth.codes import CODE_LIFETIME_MINUTES, CodePurpose, issue_code
from app.context import AppContext
from app.core.mailer import build_email, open_smtp_connection, send_email
from app.core.schemas import Locale


@dataclass(frozen=True)
class CodeEmailText:
    subjects: dict[CodePurpose, str]
    instructions: dict[CodePurpose, str]
    footer: str


CODE_EMAIL_TEXTS: dict[Locale, CodeEmailText] = {
    "en": CodeEmailText(
        subjects={
            "authentication": "Your Umbral code",
            "account_deletion": "Your code to delete your Umbral account",
        },
        instructions={
            "authentication": "Enter this code in Umbral:",
            "account_deletion": "Enter this code to permanently delete your Umbral account:",
        },
        footer="It works once and is valid for {minutes} minutes. Do not share it with anyone. "
        "If you did not ask for it, you can ignore this email.",
    ),
    "mk": CodeEmailText(
        subjects={
            "authentication": "Твојот код за Umbral",
            "account_deletion": "Код за бришење на твојата сметка на Umbral",
        },
        instructions={
            "authentication": "Внеси го овој код во Umbral:",
            "account_deletion": "Внеси го овој код за трајно да ја избришеш сметката на Umbral:",
        },
        footer="Кодот важи {minutes} минути и може да се искористи само еднаш. Не го споделувај "
        "со никого. Ако барањето не е од тебе, слободно занемари ја поракава.",
    ),
    "it": CodeEmailText(
        subjects={
            "authentication": "Il tuo codice Umbral",
            "account_deletion": "Il codice per eliminare il tuo account Umbral",
        },
        instructions={
            "authentication": "Inserisci questo codice in Umbral:",
            "account_deletion": "Inserisci questo codice per eliminare definitivamente il tuo "
            "account Umbral:",
        },
        footer="È valido per {minutes} minuti e si può usare una sola volta. Non condividerlo con "
        "nessuno. Se non lo hai richiesto, puoi ignorare questa email.",
    ),
    "es": CodeEmailText(
        subjects={
            "authentication": "Tu código de Umbral",
            "account_deletion": "Tu código para eliminar tu cuenta de Umbral",
        },
        instructions={
            "authentication": "Introduce este código en Umbral:",
            "account_deletion": "Introduce este código para eliminar definitivamente tu cuenta "
            "de Umbral:",
        },
        footer="Es válido durante {minutes} minutos y solo se puede usar una vez. No lo compartas "
        "con nadie. Si no lo has pedido, puedes ignorar este correo.",
    ),
    "de": CodeEmailText(
        subjects={
            "authentication": "Dein Code für Umbral",
            "account_deletion": "Dein Code zum Löschen deines Umbral-Kontos",
        },
        instructions={
            "authentication": "Gib diesen Code in Umbral ein:",
            "account_deletion": "Gib diesen Code ein, um dein Umbral-Konto endgültig zu löschen:",
        },
        footer="Er ist {minutes} Minuten lang gültig und funktioniert nur einmal. Gib ihn nicht "
        "weiter. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.",
    ),
}


async def send_code(
    context: AppContext,
    background_tasks: BackgroundTasks,
    email: str,
    locale: Locale,
    purpose: CodePurpose,
) -> None:
    """Issue a code and email it after the response, whether or not `email` has an account."""
    # Opened before the response, so that a mail outage is reported and counts against no limit.
    connection = await open_smtp_connection(context.settings)
    try:
        code = await issue_code(context, email, purpose)
    except BaseException:
        connection.close()
        raise
    text = CODE_EMAIL_TEXTS[locale]
    footer = text.footer.format(minutes=CODE_LIFETIME_MINUTES)
    body = f"{text.instructions[purpose]}\n\n{code}\n\n{footer}\n"
    message = build_email(context.settings.smtp_sender, email, text.subjects[purpose], body)
    background_tasks.add_task(send_email, connection, message)
