"""The state of a training run: model, optimizers and counters."""

from pathlib import Path

import torch
from torch.nn import functional

from augmentation import augment_batch
from dataset import EMPTY_PLATE_LABEL, NO_FOOD_LABEL_PREFIX, PhotoDataset
from muon import Muon
from network import DishClassifier
from schedule import get_image_size, get_learning_rate_scale

BATCH_SIZE = 256
BACKGROUNDS_PER_BATCH = 32
MUON_LEARNING_RATE = 0.02
ADAMW_LEARNING_RATE = 0.002
LABEL_SMOOTHING = 0.1


class Trainer:
    def __init__(self, dataset: PhotoDataset, device: torch.device) -> None:
        self.dataset = dataset
        self.device = device
        self.elapsed_seconds = 0.0
        self.image_count = 0
        self.sampling_weights = dataset.count_photos_per_label().rsqrt()[dataset.targets]
        self.background_weights = dataset.match_label_prefix(NO_FOOD_LABEL_PREFIX).float()
        self.is_cutout = dataset.match_label_prefix(EMPTY_PLATE_LABEL)

        self.model = DishClassifier(len(dataset.labels))
        self.model.to(device, memory_format=torch.channels_last)  # type: ignore[call-overload]
        kernels = [parameter for parameter in self.model.parameters() if parameter.ndim == 4]
        others = [parameter for parameter in self.model.parameters() if parameter.ndim != 4]
        self.muon = Muon(kernels, lr=MUON_LEARNING_RATE, weight_decay=0.02)
        self.adamw = torch.optim.AdamW(others, lr=ADAMW_LEARNING_RATE, weight_decay=0.05)

    def train_batch(self, progress: float) -> float:
        """Runs one optimizer step and returns its loss."""
        indices = torch.multinomial(self.sampling_weights, BATCH_SIZE, replacement=True)
        background_indices = torch.multinomial(
            self.background_weights, BACKGROUNDS_PER_BATCH, replacement=True
        )
        images = augment_batch(
            self.dataset.get_images(indices).to(self.device),
            self.is_cutout[indices].to(self.device),
            self.dataset.get_images(background_indices).to(self.device),
            get_image_size(progress),
        )
        logits, _ = self.model(images)
        targets = self.dataset.targets[indices].to(self.device)
        loss = functional.cross_entropy(logits, targets, label_smoothing=LABEL_SMOOTHING)

        self.model.zero_grad()
        torch.autograd.backward(loss)
        learning_rate_scale = get_learning_rate_scale(progress)
        self.muon.param_groups[0]["lr"] = MUON_LEARNING_RATE * learning_rate_scale
        self.adamw.param_groups[0]["lr"] = ADAMW_LEARNING_RATE * learning_rate_scale
        self.muon.step()
        self.adamw.step()
        self.image_count += BATCH_SIZE
        return loss.item()

    def save_checkpoint(self, path: Path) -> None:
        checkpoint = {
            "labels": self.dataset.labels,
            "photo_counts": self.dataset.count_photos_per_label().tolist(),
            "model": self.model.state_dict(),
            "muon": self.muon.state_dict(),
            "adamw": self.adamw.state_dict(),
            "elapsed_seconds": self.elapsed_seconds,
            "image_count": self.image_count,
        }
        temporary_path = path.with_suffix(".partial")
        torch.save(checkpoint, temporary_path)
        temporary_path.replace(path)

    def load_checkpoint(self, path: Path) -> None:
        checkpoint = torch.load(path, map_location=self.device)
        changed_labels = sorted(set(checkpoint["labels"]) ^ set(self.dataset.labels))
        if changed_labels:
            raise ValueError(f"checkpoint {path} and dataset differ in labels {changed_labels}")
        self.model.load_state_dict(checkpoint["model"])
        self.muon.load_state_dict(checkpoint["muon"])
        self.adamw.load_state_dict(checkpoint["adamw"])
        self.elapsed_seconds = checkpoint["elapsed_seconds"]
        self.image_count = checkpoint["image_count"]
