"""Trains the dish classifier, resuming from OUTPUT_DIRECTORY/checkpoint.pt if it exists."""

import argparse
import statistics
import time
from pathlib import Path

import torch

from dataset import load_dataset
from schedule import get_image_size
from trainer import Trainer

CHECKPOINT_INTERVAL_SECONDS = 30


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photos_directory", type=Path, help="contains <label>/*.jpg")
    parser.add_argument("output_directory", type=Path, help="receives the checkpoint and cache")
    parser.add_argument("--minutes", type=float, default=100, help="total training duration")
    return parser.parse_args()


def run_training(trainer: Trainer, duration_seconds: float, checkpoint_path: Path) -> None:
    while trainer.elapsed_seconds < duration_seconds:
        interval_end = min(trainer.elapsed_seconds + CHECKPOINT_INTERVAL_SECONDS, duration_seconds)
        losses = []
        while trainer.elapsed_seconds < interval_end:
            start_time = time.monotonic()
            losses.append(trainer.train_batch(trainer.elapsed_seconds / duration_seconds))
            trainer.elapsed_seconds += time.monotonic() - start_time
        trainer.save_checkpoint(checkpoint_path)
        progress = trainer.elapsed_seconds / duration_seconds
        print(
            f"progress={progress:.1%} image_size={get_image_size(progress)} "
            f"image_count={trainer.image_count} loss={statistics.mean(losses):.3f}",
            flush=True,
        )


def main() -> None:
    arguments = parse_arguments()
    dataset = load_dataset(arguments.photos_directory, arguments.output_directory / "cache")
    device = torch.accelerator.current_accelerator(check_available=True) or torch.device("cpu")
    print(f"photo_count={len(dataset.targets)} label_count={len(dataset.labels)} device={device}")

    trainer = Trainer(dataset, device)
    checkpoint_path = arguments.output_directory / "checkpoint.pt"
    if checkpoint_path.exists():
        trainer.load_checkpoint(checkpoint_path)
    run_training(trainer, arguments.minutes * 60, checkpoint_path)


if __name__ == "__main__":
    main()
