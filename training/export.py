"""Exports a checkpoint as dish-classifier.onnx and dish-classifier.json."""

import argparse
import hashlib
import json
from pathlib import Path

import onnx_ir.passes.common
import torch

from network import DishClassifier
from schedule import FINAL_IMAGE_SIZE

MAX_MODEL_BYTES = 15_000_000


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint_path", type=Path)
    parser.add_argument("output_directory", type=Path)
    return parser.parse_args()


def serialize_model(model: DishClassifier) -> bytes:
    program = torch.onnx.export(
        model.eval(),
        (torch.rand(2, 3, FINAL_IMAGE_SIZE, FINAL_IMAGE_SIZE),),
        input_names=["images"],
        output_names=["logits", "embedding"],
        dynamic_shapes=({0: "batch"},),
        verbose=False,
    )
    assert program is not None
    # Node metadata contains stack traces with the paths of the exporting machine.
    onnx_ir.passes.common.ClearMetadataAndDocStringPass()(program.model)
    model_bytes: bytes = program.model_proto.SerializeToString()
    if len(model_bytes) > MAX_MODEL_BYTES:
        raise ValueError(f"model size {len(model_bytes)} exceeds {MAX_MODEL_BYTES} bytes")
    return model_bytes


def main() -> None:
    arguments = parse_arguments()
    checkpoint = torch.load(arguments.checkpoint_path, map_location="cpu")
    model = DishClassifier(len(checkpoint["labels"]))
    model.load_state_dict(checkpoint["model"])
    model_bytes = serialize_model(model)
    metadata = {
        "modelId": hashlib.sha256(model_bytes).hexdigest()[:16],
        "imageSize": FINAL_IMAGE_SIZE,
        "labels": [
            {"name": name, "photoCount": count}
            for name, count in zip(checkpoint["labels"], checkpoint["photo_counts"], strict=True)
        ],
    }

    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    model_path = arguments.output_directory / "dish-classifier.onnx"
    model_path.write_bytes(model_bytes)
    model_path.with_suffix(".json").write_text(json.dumps(metadata, indent=2) + "\n")
    print(f"Wrote {model_path} ({len(model_bytes)} bytes)")


if __name__ == "__main__":
    main()
