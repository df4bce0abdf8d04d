"""Schedules as functions of progress, the elapsed fraction of the training duration."""

WARMUP_FRACTION = 0.005
DECAY_FRACTION = 0.7
FINAL_IMAGE_SIZE = 112


def get_learning_rate_scale(progress: float) -> float:
    return min(progress / WARMUP_FRACTION, 1.0, (1 - progress) / DECAY_FRACTION)


def get_image_size(progress: float) -> int:
    """Starts with small images, which cost a fraction of the final size per step."""
    if progress < 0.25:
        return 64
    if progress < 0.5:
        return 80
    if progress < 0.8:
        return 96
    return FINAL_IMAGE_SIZE
