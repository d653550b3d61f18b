from dataclasses import dataclass

from hereabouts.core.clock import Clock, SystemClock
from hereabouts.core.settings import Settings
from hereabouts.gateways.mail import MailGateway, SmtpMailGateway
from hereabouts.gateways.photo_storage import DiskPhotoStorage, PhotoStorage
from hereabouts.gateways.photo_storage_s3 import S3PhotoStorage
from hereabouts.gateways.push import PushGateway, SocketPushGateway


@dataclass(frozen=True)
class Gateways:
    """Everything outside the process, except PostgreSQL."""

    clock: Clock
    mail: MailGateway
    photo_storage: PhotoStorage
    push: PushGateway


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(
        clock=SystemClock(),
        mail=SmtpMailGateway(settings),
        photo_storage=(
            DiskPhotoStorage(settings.photo_directory)
            if settings.photo_directory
            else S3PhotoStorage(settings)
        ),
        push=SocketPushGateway(),
    )
