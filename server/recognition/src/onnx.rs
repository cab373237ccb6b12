//! Rewrites the face models into what the runtime supports: it lacks blocked `DequantizeLinear` and `Dropout`.
//! The messages declare only the fields of `onnx.proto` that this needs; other parts pass through as bytes.

use anyhow::Context;
use prost::Message;

const FLOAT_TYPE: i32 = 1;

#[derive(Message)]
struct ModelProto {
    #[prost(int64, tag = "1")]
    ir_version: i64,
    #[prost(message, optional, tag = "7")]
    graph: Option<GraphProto>,
    #[prost(bytes = "vec", repeated, tag = "8")]
    opset_import: Vec<Vec<u8>>,
}

#[derive(Message)]
struct GraphProto {
    #[prost(message, repeated, tag = "1")]
    node: Vec<NodeProto>,
    #[prost(message, repeated, tag = "5")]
    initializer: Vec<TensorProto>,
    #[prost(bytes = "vec", repeated, tag = "11")]
    input: Vec<Vec<u8>>,
    #[prost(bytes = "vec", repeated, tag = "12")]
    output: Vec<Vec<u8>>,
}

#[derive(Message)]
struct NodeProto {
    #[prost(string, repeated, tag = "1")]
    input: Vec<String>,
    #[prost(string, repeated, tag = "2")]
    output: Vec<String>,
    #[prost(string, tag = "4")]
    op_type: String,
    #[prost(bytes = "vec", repeated, tag = "5")]
    attribute: Vec<Vec<u8>>,
}

#[derive(Message)]
struct AttributeProto {
    #[prost(string, tag = "1")]
    name: String,
    #[prost(int64, tag = "3")]
    integer: i64,
}

#[derive(Message)]
struct TensorProto {
    #[prost(int64, repeated, packed = "false", tag = "1")]
    dims: Vec<i64>,
    #[prost(int32, tag = "2")]
    data_type: i32,
    #[prost(float, repeated, tag = "4")]
    float_data: Vec<f32>,
    #[prost(string, tag = "8")]
    name: String,
    #[prost(bytes = "vec", tag = "9")]
    raw_data: Vec<u8>,
}

pub fn dequantize_model(bytes: &[u8]) -> anyhow::Result<Vec<u8>> {
    let mut model = ModelProto::decode(bytes)?;
    let graph = model.graph.as_mut().context("model has no graph")?;
    // The image comes first. The other declared inputs are initializers.
    graph.input.truncate(1);
    for node in std::mem::take(&mut graph.node) {
        match node.op_type.as_str() {
            "DequantizeLinear" => graph.initializer.push(dequantize_weights(&node, &graph.initializer)?),
            "Dropout" => graph.node.push(NodeProto {
                input: node.input[..1].to_vec(),
                output: node.output,
                op_type: "Identity".into(),
                attribute: Vec::new(),
            }),
            _ => graph.node.push(node),
        }
    }
    Ok(model.encode_to_vec())
}

/// In these models the weights are int8, in blocks along the last axis, and no block spans two rows.
fn dequantize_weights(node: &NodeProto, initializers: &[TensorProto]) -> anyhow::Result<TensorProto> {
    let find_input = |index: usize| {
        initializers
            .iter()
            .find(|tensor| tensor.name == node.input[index])
            .with_context(|| format!("initializer {} is missing", node.input[index]))
    };
    let (weights, scales, zero_points) = (find_input(0)?, find_input(1)?, find_input(2)?);
    let attributes = node
        .attribute
        .iter()
        .map(|bytes| AttributeProto::decode(bytes.as_slice()))
        .collect::<Result<Vec<_>, _>>()?;
    let block_size = attributes
        .iter()
        .find(|attribute| attribute.name == "block_size")
        .context("block_size is missing")?
        .integer as usize;
    let row_length = *weights.dims.last().context("weights have no dimensions")? as usize;

    let blocks = weights.raw_data.chunks(row_length).flat_map(|row| row.chunks(block_size));
    let parameters = scales.raw_data.as_chunks::<4>().0.iter().zip(&zero_points.raw_data);
    let values = blocks.zip(parameters).flat_map(|(block, (scale, zero_point))| {
        block.iter().map(|weight| {
            (f32::from(*weight as i8) - f32::from(*zero_point as i8)) * f32::from_le_bytes(*scale)
        })
    });
    Ok(TensorProto {
        dims: weights.dims.clone(),
        data_type: FLOAT_TYPE,
        float_data: values.collect(),
        name: node.output[0].clone(),
        raw_data: Vec::new(),
    })
}
