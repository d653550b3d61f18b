import json
import random
from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.gateways.registry import Gateways
from hereabouts.models.places import Place
from hereabouts.models.users import User


@dataclass
class SeedContext:
    session: AsyncSession
    gateways: Gateways
    demo_directory: Path
    random: random.Random
    now: datetime
    # By username. `sam` is the main test login.
    users: dict[str, User] = field(default_factory=dict)
    # Public places, nearest to the city center first.
    places: list[Place] = field(default_factory=list)

    def read_json(self, relative_path: str) -> Any:
        return json.loads((self.demo_directory / relative_path).read_text(encoding="utf-8"))
