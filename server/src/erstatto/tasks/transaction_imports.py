from celery import shared_task

from erstatto.services import transaction_imports


@shared_task
def delete_unused_imports() -> None:
    transaction_imports.delete_unused_imports()
